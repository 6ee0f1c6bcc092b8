import type { Permission } from "@ottempera/domain";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";

import type { Dependencies, ReadContext } from "../core/context";
import type { DataVersion } from "../core/readCache";
import type { Session } from "../services/auth/authentication";

export type ApiInstance = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module "fastify" {
  interface FastifyInstance {
    dependencies: Dependencies;
  }

  interface FastifyContextConfig {
    /** Required on every route. */
    permission?: Permission | "public";
  }

  /** These are set on every route that is not public. */
  interface FastifyRequest {
    session: Session;
    dataVersion: DataVersion;
    readContext: ReadContext;
  }
}
