import { createProcessSchema, processSchema } from "@ottempera/domain";

import { createProcess } from "../../services/processes/creation";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: processSchema };

export function registerProcessRoutes(app: ApiInstance): void {
  app.post(
    "/processes",
    {
      config: { permission: "processes.write" },
      schema: { summary: "Create a process", body: createProcessSchema, response },
    },
    (request) => runWrite(request, (context) => createProcess(context, request.body)),
  );
}
