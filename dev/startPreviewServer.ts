import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { REPOSITORY_DIRECTORY } from './environment';
import { spawnExpo } from './tools/expoCli';

const POLL_INTERVAL_MS = 300;

export interface PreviewServer {
  url: string;
  /** Resolves once the first bundle is built, so that the first visit does not wait for it. */
  waitUntilReady(): Promise<void>;
  close(): Promise<void>;
}

/** Starts Metro on loopback. It stops when this process exits. */
export function startPreviewServer(port: number, apiUrl: string): PreviewServer {
  const url = `http://localhost:${port}`;
  const metro = spawnExpo(
    path.join(REPOSITORY_DIRECTORY, 'dev/preview'),
    ['start', '--localhost', '--port', String(port)],
    { EXPO_PUBLIC_API_URL: apiUrl },
  );
  const exitEvent = once(metro, 'exit');
  process.once('exit', () => metro.kill());

  async function fetchPageWhenListening(): Promise<string> {
    while (metro.exitCode === null && metro.signalCode === null) {
      const response = await fetch(url).catch(() => null);
      if (response?.ok) return response.text();
      await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`The preview server exited with ${metro.exitCode ?? metro.signalCode}.`);
  }

  return {
    url,
    async waitUntilReady() {
      const bundlePath = /<script src="([^"]+)"/.exec(await fetchPageWhenListening())?.[1];
      if (bundlePath) await (await fetch(new URL(bundlePath, url))).arrayBuffer();
    },
    async close() {
      metro.kill();
      await exitEvent;
    },
  };
}
