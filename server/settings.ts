import { z } from "zod";

import { describeZodError } from "./errors";

const countSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: z.string().optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  TRUSTED_PROXIES: z.string().optional(),
  REQUESTS_PER_MINUTE: countSchema.default(1200),
  JOINS_PER_MINUTE: countSchema.default(10),
});

export type Settings = {
  databaseUrl: string | undefined;
  host: string;
  port: number;
  logLevel: string;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string | undefined;
  requestsPerMinute: number;
  joinsPerMinute: number;
};

/** An empty variable counts as unset: an empty HOST would otherwise listen on every interface. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) throw new Error(`Invalid environment variable ${describeZodError(error)}`);
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
    trustedProxies: data.TRUSTED_PROXIES,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
    joinsPerMinute: data.JOINS_PER_MINUTE,
  };
}
