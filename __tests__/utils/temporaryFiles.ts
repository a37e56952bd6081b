import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dobotore-'));

afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

/** `files` maps each path relative to `directory` to its content. */
export function writeFiles(
  directory: string,
  files: Record<string, string>,
): void {
  for (const [file, source] of Object.entries(files)) {
    const filePath = path.join(directory, file);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, source);
  }
}

export function readFiles(directory: string): Record<string, string> {
  return Object.fromEntries(
    fs
      .readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(file => fs.statSync(path.join(directory, file)).isFile())
      .map(file => [file, fs.readFileSync(path.join(directory, file), 'utf8')]),
  );
}

/** The directory is removed after the last test of the file. */
export function createTemporaryDirectory(
  files: Record<string, string> = {},
): string {
  const directory = fs.mkdtempSync(`${rootDirectory}${path.sep}`);
  writeFiles(directory, files);
  return directory;
}
