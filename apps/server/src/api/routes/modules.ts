import { keyParamsSchema, orgModuleSchema, switchModuleSchema } from "@ottempera/domain";

import { switchModule } from "../../services/modules";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

export function registerModuleRoutes(app: ApiInstance): void {
  app.put(
    "/modules/:key",
    {
      config: { permission: "organization.write" },
      schema: {
        summary: "Enable or disable a module",
        params: keyParamsSchema,
        body: switchModuleSchema,
        response: { 200: orgModuleSchema },
      },
    },
    (request) => runWrite(request, (context) => switchModule(context, request.params.key, request.body.enabled)),
  );
}
