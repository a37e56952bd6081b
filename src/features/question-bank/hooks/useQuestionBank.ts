import { useMemo } from 'react';
import { createServiceContext } from '../../../shared/context/createServiceContext';
import { usePreferences } from '../../preferences';
import type { QuestionBank } from '../application/QuestionBank';
import type { Question } from '../domain/Question';

export const [QuestionBankProvider, useQuestionBank] =
  createServiceContext<QuestionBank>('QuestionBank');

/** The question for display, with ruby markup while furigana is on. */
export function useQuestion(questionId: string): Question {
  const bank = useQuestionBank();
  const { isFuriganaOn } = usePreferences();
  return useMemo(
    () =>
      isFuriganaOn
        ? bank.getQuestionWithFurigana(questionId)
        : bank.getQuestion(questionId),
    [bank, isFuriganaOn, questionId],
  );
}
