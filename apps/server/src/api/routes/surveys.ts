import {
  createPageSchema,
  createSurveySchema,
  idParamsSchema,
  listSurveysSchema,
  surveySchema,
} from "@ottempera/domain";

import { getRecord } from "../../core/recordQueries";
import { createSurvey } from "../../services/surveys/creation";
import { listSurveys } from "../../services/surveys/listing";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: surveySchema };

export function registerSurveyRoutes(app: ApiInstance): void {
  app.get(
    "/surveys",
    {
      config: { permission: "records.read" },
      schema: {
        summary: "List surveys, latest first",
        querystring: listSurveysSchema,
        response: { 200: createPageSchema(surveySchema) },
      },
    },
    (request) => listSurveys(request.readContext, request.query),
  );

  app.get(
    "/surveys/:id",
    {
      config: { permission: "records.read" },
      schema: { summary: "Get a survey", params: idParamsSchema, response },
    },
    (request) => getRecord(request.readContext, "surveys", request.params.id),
  );

  app.post(
    "/surveys",
    {
      config: { permission: "activities.perform" },
      schema: { summary: "Record a survey, or a result of an inspection round", body: createSurveySchema, response },
    },
    (request) => runWrite(request, (context) => createSurvey(context, request.body)),
  );
}
