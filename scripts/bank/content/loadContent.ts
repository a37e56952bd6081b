import fs from 'node:fs';
import path from 'node:path';
import type { Schema } from 'yup';
import type { ExamFile } from '../../../src/features/question-bank/domain/Exam';
import {
  EXAMS_DIRECTORY,
  FIGURES_DIRECTORY,
  getExamPath,
  GLOSSARY_FILE,
  READINGS_FILE,
  type Content,
} from './Content';
import { assertNoProblems, InputError } from './ContentProblem';
import {
  checkSchema,
  examSchema,
  glossarySchema,
  readingOverridesSchema,
} from './schemas';

/** Returns sorted paths relative to `contentDirectory`, without hidden files such as .DS_Store. */
export function listFiles(
  contentDirectory: string,
  subdirectory: string,
): string[] {
  const directory = path.join(contentDirectory, subdirectory);
  return (fs.existsSync(directory) ? fs.readdirSync(directory) : [])
    .filter(name => !name.startsWith('.'))
    .sort()
    .map(name => `${subdirectory}/${name}`);
}

/** Converts CRLF to LF, so that a Windows checkout builds the same files. */
export function readTextFile(contentDirectory: string, file: string): string {
  return fs
    .readFileSync(path.join(contentDirectory, file), 'utf8')
    .replaceAll('\r\n', '\n');
}

function readJsonFile<Value>(
  contentDirectory: string,
  file: string,
  schema: Schema<Value>,
): Value {
  const source = readTextFile(contentDirectory, file);
  let value: unknown;
  try {
    value = JSON.parse(source);
  } catch (error) {
    throw new InputError(`${file}: invalid JSON (${error})`);
  }
  assertNoProblems(checkSchema(file, schema, value));
  return value as Value;
}

function readExamFile(contentDirectory: string, file: string): ExamFile {
  const exam = readJsonFile<ExamFile>(contentDirectory, file, examSchema);
  if (getExamPath(exam.id) !== file) {
    throw new InputError(`${file} id: "${exam.id}" differs from the file name`);
  }
  return exam;
}

/** Reads the source files and checks their schemas. Only the exams directory has to exist. */
export function loadContent(contentDirectory: string): Content {
  const hasFile = (file: string) =>
    fs.existsSync(path.join(contentDirectory, file));
  const readList = <Item>(file: string, schema: Schema<Item[]>) =>
    hasFile(file) ? readJsonFile(contentDirectory, file, schema) : [];

  if (!hasFile(EXAMS_DIRECTORY)) {
    throw new InputError(
      `Content directory "${contentDirectory}" has no "${EXAMS_DIRECTORY}" directory`,
    );
  }
  return {
    exams: listFiles(contentDirectory, EXAMS_DIRECTORY).map(file =>
      readExamFile(contentDirectory, file),
    ),
    figures: Object.fromEntries(
      listFiles(contentDirectory, FIGURES_DIRECTORY).map(file => [
        file,
        readTextFile(contentDirectory, file),
      ]),
    ),
    glossary: readList(GLOSSARY_FILE, glossarySchema),
    readingOverrides: readList(READINGS_FILE, readingOverridesSchema),
  };
}
