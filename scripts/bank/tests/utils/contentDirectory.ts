import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  getExamPath,
  GLOSSARY_FILE,
  READINGS_FILE,
  serializeJson,
  type Content,
} from '../../content/Content';

const temporaryDirectories: string[] = [];

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) {
    fs.rmSync(directory, { recursive: true });
  }
});

/** The directory is removed after the current test. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dobotore-bank-'));
  temporaryDirectories.push(directory);
  return directory;
}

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

export function createContentDirectory(content: Content): string {
  const directory = createTemporaryDirectory();
  writeFiles(directory, {
    ...Object.fromEntries(
      content.exams.map(exam => [getExamPath(exam.id), serializeJson(exam)]),
    ),
    ...content.figures,
    [GLOSSARY_FILE]: serializeJson(content.glossary),
    [READINGS_FILE]: serializeJson(content.readingOverrides),
  });
  return directory;
}
