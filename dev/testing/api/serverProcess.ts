import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  /** Sends `signal` and resolves the exit code, which is `null` after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** A loopback port on which nothing listens. */
export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<number | null> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill(signal);
    await once(child, 'exit');
  }
  return child.exitCode;
}

/**
 * Runs the production entry in Node on a free loopback port, with `settings` in place of this
 * process's own. Rejects with its standard error if it exits before it listens.
 */
export function startServerProcess(
  nodeArguments: string[],
  settings: Record<string, string>,
  workingDirectory: string,
): Promise<ServerProcess> {
  const libpqSettings = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const environment = { ...Object.fromEntries(libpqSettings), PORT: '0', ...settings };
  const child = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    env: { ...environment, NODE_ENV: 'production' },
  });

  return new Promise((resolve, reject) => {
    let errorOutput = '';
    child.stderr.on('data', (chunk) => (errorOutput += chunk));
    child.on('close', (code) => reject(new Error(`Exit code ${code}: ${errorOutput.trim()}`)));
    createInterface(child.stdout).on('line', (line) => {
      const url = /Server listening at (http:[^"]+)/.exec(line)?.[1];
      if (url) resolve({ url, stop: (signal = 'SIGTERM') => stopProcess(child, signal) });
    });
  });
}
