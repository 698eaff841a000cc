import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { promisify } from 'node:util';

const EXPO_CLI = require.resolve('expo/bin/cli');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

type Environment = Record<string, string>;

function createEnvironment(environment: Environment): NodeJS.ProcessEnv {
  // No command that this repository runs needs Expo's servers.
  return { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment };
}

/** Resolves the standard output, and rejects with the error output when the command fails. */
export async function runExpo(
  projectDirectory: string,
  args: string[],
  environment: Environment = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: projectDirectory,
    env: createEnvironment(environment),
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

/** Starts a command that keeps running. Only its error output reaches the terminal. */
export function spawnExpo(
  projectDirectory: string,
  args: string[],
  environment: Environment,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: projectDirectory,
    env: createEnvironment(environment),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
