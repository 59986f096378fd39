import { resolve } from 'node:path';
import { z } from 'zod';

const DEFAULT_MEDIA_DIRECTORY = resolve(__dirname, '../media');

export type Environment = Record<string, string | undefined>;

export type Config = {
  databaseUrl: string;
  host: string;
  port: number;
  mediaDirectory: string;
  /** Without a trailing slash. Null means the origin that each request was sent to. */
  publicUrl: string | null;
  trustedProxies: string[];
  readsPerMinute: number;
  writesPerMinute: number;
  logLevel: 'info' | 'error' | 'silent';
};

export const portSchema = z.coerce.number().int().min(0).max(65_535);

const rateLimitSchema = z.coerce.number().int().positive();

const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must be IP addresses or CIDR ranges, separated by commas',
      ),
    ),
  );

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must have the form postgres://user:password@host:5432/database'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  MEDIA_DIRECTORY: z.string().default(DEFAULT_MEDIA_DIRECTORY),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
  TRUSTED_PROXIES: proxyListSchema.default([]),
  READS_PER_MINUTE: rateLimitSchema.default(6000),
  WRITES_PER_MINUTE: rateLimitSchema.default(600),
  LOG_LEVEL: z.enum(['info', 'error', 'silent']).default('info'),
});

/** Treats an empty variable as unset. The error omits values, since one holds a password. */
export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}

export function loadConfig(environment: Environment): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    mediaDirectory: resolve(variables.MEDIA_DIRECTORY),
    publicUrl: variables.PUBLIC_URL?.replace(/\/+$/, '') ?? null,
    trustedProxies: variables.TRUSTED_PROXIES,
    readsPerMinute: variables.READS_PER_MINUTE,
    writesPerMinute: variables.WRITES_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
  };
}
