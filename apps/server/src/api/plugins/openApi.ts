import swagger from "@fastify/swagger";
import { errorResponseSchema, idempotencyKeySchema } from "@ottempera/domain";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";

import packageJson from "../../../package.json";
import type { ApiInstance } from "../types";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The text parts of a multipart route, which `readUpload` validates. */
    multipartFields?: z.ZodObject;
  }
}

const writeHeadersSchema = z.object({ "Idempotency-Key": idempotencyKeySchema.optional() });
// Listing every code under every route would multiply the size of the document.
const documentedErrorSchema = errorResponseSchema.extend({ code: z.string() });

export async function registerOpenApi(app: ApiInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Ottempera API", version: packageJson.version },
      components: {
        securitySchemes: {
          accessToken: { type: "http", scheme: "bearer" },
          organization: { type: "apiKey", in: "header", name: "X-Organization-Id" },
        },
      },
    },
    transform(document) {
      const { permission, multipartFields } = document.route.config ?? {};
      const isPublic = permission === "public";
      const schema = {
        ...document.schema,
        security: isPublic ? [] : [{ accessToken: [], organization: [] }],
        response: { ...(document.schema?.response ?? { 200: z.file() }), default: documentedErrorSchema },
        ...(!isPublic && document.route.method !== "GET" && { headers: writeHeadersSchema }),
        ...(multipartFields && { consumes: ["multipart/form-data"], body: multipartFields.extend({ file: z.file() }) }),
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });

  app.get("/openapi.json", { config: { permission: "public" }, schema: { summary: "Get this document" } }, () =>
    app.swagger(),
  );
}
