import { expect } from '@playwright/test';
import catalog from '../../content/generated/catalog.json';
import { listLayoutFaults } from '../../__tests__/browser/listLayoutFaults';
import {
  formatExamName,
  type Exam,
} from '../../src/features/question-bank/domain/Exam';
import { test } from './fixtures';

for (const exam of catalog as Exam[]) {
  test(`every question and explanation of ${exam.id} fits 320 pt`, async ({
    app,
    page,
  }) => {
    await app.launch();
    await app.startPractice(formatExamName(exam));
    for (const question of exam.questions) {
      await app.answerQuestion(1);
      expect.soft(await listLayoutFaults(page), question.id).toEqual([]);
      expect
        .soft(await app.getText(/横にスクロール/).count(), question.id)
        .toBe(0);
      await app.goToNext();
    }
  });
}
