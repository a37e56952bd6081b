/// <reference types="vite/client" />
import type { BankSource } from '../../src/features/question-bank';

const files = import.meta.glob('../../content/{exams,generated}/**/*.json', {
  eager: true,
  import: 'default',
});

function getFile<Content>(path: string): Content {
  return files[`../../content/${path}.json`] as Content;
}

/** The same files as the phone's source, which loads them with Metro's inline `require`. */
export const previewBankSource: BankSource = {
  catalog: getFile('generated/catalog'),
  loadExam: examId => getFile(`exams/${examId}`),
  loadFigures: () => getFile('generated/figures'),
  loadReadings: examId => getFile(`generated/readings/${examId}`),
};
