import { createTemporaryDirectory } from '../../../../__tests__/utils/temporaryFiles';
import {
  getExamPath,
  GLOSSARY_FILE,
  READINGS_FILE,
  serializeJson,
  type Content,
} from '../../content/Content';

export function createContentDirectory(content: Content): string {
  return createTemporaryDirectory({
    ...Object.fromEntries(
      content.exams.map(exam => [getExamPath(exam.id), serializeJson(exam)]),
    ),
    ...content.figures,
    [GLOSSARY_FILE]: serializeJson(content.glossary),
    [READINGS_FILE]: serializeJson(content.readingOverrides),
  });
}
