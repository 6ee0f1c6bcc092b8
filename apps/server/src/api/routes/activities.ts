import {
  activitySchema,
  cancelActivitySchema,
  completeActivitySchema,
  createActivitySchema,
  createPageSchema,
  idParamsSchema,
  listActivitiesSchema,
  updateActivitySchema,
  type ListActivitiesQuery,
} from "@ottempera/domain";

import { getRecord } from "../../core/recordQueries";
import { cancelActivity } from "../../services/activities/cancellation";
import { completeActivity } from "../../services/activities/completion";
import { createActivity, updateActivity } from "../../services/activities/editing";
import { getActivityPageJson } from "../../services/activities/listing";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: activitySchema };

export function registerActivityRoutes(app: ApiInstance): void {
  app.get<{ Querystring: ListActivitiesQuery; Reply: string }>(
    "/activities",
    {
      config: { permission: "records.read" },
      schema: {
        summary: "List activities by due date",
        querystring: listActivitiesSchema,
        response: { 200: createPageSchema(activitySchema) },
      },
    },
    ({ readContext, query }, reply) => {
      reply.type("application/json; charset=utf-8");
      return getActivityPageJson(readContext, query);
    },
  );

  app.get(
    "/activities/:id",
    {
      config: { permission: "records.read" },
      schema: { summary: "Get an activity", params: idParamsSchema, response },
    },
    (request) => getRecord(request.readContext, "activities", request.params.id),
  );

  app.post(
    "/activities",
    {
      config: { permission: "activities.write" },
      schema: { summary: "Create an activity", body: createActivitySchema, response },
    },
    (request) => runWrite(request, (context) => createActivity(context, request.body)),
  );

  app.patch(
    "/activities/:id",
    {
      config: { permission: "activities.perform" },
      schema: {
        summary: "Update an activity or its checklist",
        params: idParamsSchema,
        body: updateActivitySchema,
        response,
      },
    },
    (request) => runWrite(request, (context) => updateActivity(context, request.params.id, request.body)),
  );

  app.post(
    "/activities/:id/complete",
    {
      config: { permission: "activities.perform" },
      schema: { summary: "Complete an activity", params: idParamsSchema, body: completeActivitySchema, response },
    },
    (request) => runWrite(request, (context) => completeActivity(context, request.params.id, request.body)),
  );

  app.post(
    "/activities/:id/cancel",
    {
      config: { permission: "activities.write" },
      schema: { summary: "Cancel an activity", params: idParamsSchema, body: cancelActivitySchema, response },
    },
    (request) => runWrite(request, (context) => cancelActivity(context, request.params.id, request.body)),
  );
}
