import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');

/** Returns the path of a program in the server's virtual environment, or exits if it is missing. */
export function getVenvProgram(name: string): string {
  const program = path.join(SERVER_DIRECTORY, '.venv/bin', name);
  if (!existsSync(program)) {
    console.error(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock',
    );
    process.exit(1);
  }
  return program;
}

/** Runs a program of the virtual environment in `server/`, and exits if it fails. */
export function runVenvProgram(name: string, args: string[]): void {
  const { status } = spawnSync(getVenvProgram(name), args, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
