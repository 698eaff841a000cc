import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { z } from 'zod';
import { DEFAULT_DATABASE_URL } from './api/databases';

export const LOOPBACK_HOST = '127.0.0.1';

const PORT_ERROR = 'must be a port from 1 to 65535';
const portSchema = z.coerce
  .number(PORT_ERROR)
  .int(PORT_ERROR)
  .min(1, PORT_ERROR)
  .max(65_535, PORT_ERROR);

const devSettingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' })
    .default(DEFAULT_DATABASE_URL),
  DEV_HOST: z.string().default(LOOPBACK_HOST),
  DEV_API_PORT: portSchema.default(4000),
  DEV_PREVIEW_PORT: portSchema.default(8081),
  DEV_ADMIN_PORT: portSchema.default(4001),
  DEV_RESORT_DIRECTORY: z.string().optional(),
});
export type DevSettings = z.infer<typeof devSettingsSchema>;

/** An empty variable counts as unset. Throws a one-line error that names the invalid setting. */
export function parseDevSettings(environment: Record<string, string | undefined>): DevSettings {
  const result = devSettingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    throw new Error(
      result.error.issues.map((issue) => `${issue.path} ${issue.message}.`).join(' '),
    );
  }
  const resortDirectory = result.data.DEV_RESORT_DIRECTORY;
  return {
    ...result.data,
    // npm passes the caller's directory as INIT_CWD.
    DEV_RESORT_DIRECTORY:
      resortDirectory && path.resolve(environment.INIT_CWD ?? '.', resortDirectory),
  };
}

export async function assertPortAvailable(
  host: string,
  port: number,
  settingName: keyof DevSettings,
): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${settingName}.`
        : `Cannot listen on ${host}:${port} (${code}). Check DEV_HOST and ${settingName}.`,
      { cause },
    );
  }
  await once(server.close(), 'close');
}
