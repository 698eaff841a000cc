import { existsSync } from 'node:fs';
import { z } from 'zod';

const commaSeparatedSchema = z.string().transform((list) => list.split(/\s*,\s*/));

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', { error: 'must be an email address' }),
  MEDIA_DIRECTORY: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: commaSeparatedSchema
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or CIDR ranges',
        ),
      ),
    )
    .optional(),
  CORS_ORIGINS: commaSeparatedSchema.pipe(z.array(z.url({ protocol: /^https?$/ }))).optional(),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

/** The error names each missing or invalid setting, never its value. An empty value is missing. */
function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in values ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new Error(`Invalid settings (see .env.example): ${problems.join('; ')}`);
}

/** The process environment, with `.env` in the working directory as a fallback. */
function readEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

export function loadConfig(environment = readEnvironment()): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** For the server commands, which need no other setting. */
export function loadDatabaseUrl(environment = readEnvironment()): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
