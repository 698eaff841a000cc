import path from 'node:path';
import { createServer } from 'vite';
import { LOOPBACK_HOST } from './devSettings';
import { REPOSITORY_DIRECTORY } from './environment';

export interface AdminServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the admin tool from source. The proxy gives it the API on its origin, as in production. */
export async function startAdminServer(port: number, apiUrl: string): Promise<AdminServer> {
  const server = await createServer({
    root: path.join(REPOSITORY_DIRECTORY, 'apps/admin'),
    logLevel: 'warn',
    server: {
      host: LOOPBACK_HOST,
      port,
      strictPort: true,
      proxy: { '/auth/': apiUrl, '/operator/': apiUrl },
    },
  });
  await server.listen();
  return { url: `http://${LOOPBACK_HOST}:${port}/admin/`, close: () => server.close() };
}
