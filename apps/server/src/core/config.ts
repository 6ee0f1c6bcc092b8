import { z } from "zod";

const storageSchema = z.object({ DATA_DIRECTORY: z.string().min(1).default("data") });

const httpSchema = z.object({
  HOST: z.string().min(1).default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, "")),
  /** `true`, `false`, or a comma-separated list of proxy addresses and CIDR ranges. */
  TRUST_PROXY: z.union([z.stringbool(), z.string().min(1)]).default(false),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

const mailSchema = z.object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.string().includes("@") });

export type HttpConfig = z.infer<typeof httpSchema>;
type Environment = Record<string, string | undefined>;

function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables (see .env.example):\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function readDataDirectory(environment: Environment): string {
  return parseEnvironment(storageSchema, environment).DATA_DIRECTORY;
}

export function readHttpConfig(environment: Environment): HttpConfig {
  return parseEnvironment(httpSchema, environment);
}

export function readMailConfig(environment: Environment): z.infer<typeof mailSchema> {
  return parseEnvironment(mailSchema, environment);
}
