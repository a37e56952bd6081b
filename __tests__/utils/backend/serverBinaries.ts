import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/test-backend');

type BinaryName = 'server' | 'createdb';

const runFile = promisify(execFile);

export function getBinaryPath(name: BinaryName): string {
  return path.join(OUTPUT_DIRECTORY, name);
}

/** Go links the binaries only if their sources have changed. */
export async function buildBinaries(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await runFile(
    'go',
    [
      'build',
      '-buildvcs=false',
      '-o',
      OUTPUT_DIRECTORY,
      './cmd/server',
      './dev/createdb',
    ],
    {
      cwd: path.join(PROJECT_DIRECTORY, 'server'),
      // On the same file system Go renames its output, so parallel workers never run a partial file.
      env: { ...process.env, GOTMPDIR: OUTPUT_DIRECTORY },
    },
  );
}

export async function runBinary(
  name: BinaryName,
  commandArguments: string[],
  databaseUrl: string,
): Promise<void> {
  await runFile(getBinaryPath(name), commandArguments, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}
