import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dobotore-'));

afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

/** `files` maps each file name to its content. */
export function createTemporaryDirectory(
  files: Record<string, string> = {},
): string {
  const directory = fs.mkdtempSync(`${rootDirectory}${path.sep}`);
  for (const [fileName, content] of Object.entries(files)) {
    fs.writeFileSync(path.join(directory, fileName), content);
  }
  return directory;
}
