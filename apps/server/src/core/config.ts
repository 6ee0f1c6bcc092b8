import { z } from "zod";

const storageSchema = z.object({ DATA_DIRECTORY: z.string().min(1).default("data") });

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")]);
const proxyListSchema = z
  .string()
  .transform((list) => list.split(",").map((address) => address.trim()))
  .pipe(z.array(proxyAddressSchema));

const httpSchema = z.object({
  HOST: z.string().min(1).default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, "")),
  TRUST_PROXY: z
    .union([z.stringbool(), proxyListSchema], "expected true, false, or comma-separated IP addresses and CIDR ranges")
    .default(false),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

const mailSchema = z.object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.string().includes("@") });

export type HttpConfig = z.infer<typeof httpSchema>;
type Environment = Record<string, string | undefined>;

function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  // An empty variable counts as unset; otherwise `PORT=` would be coerced to port 0.
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== "")));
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
