import { useMachine } from '@xstate/react';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useForegroundStopwatch } from '../../../shared/hooks/useForegroundStopwatch';
import { useToast } from '../../../shared/ui';
import { useContribution } from '../../contribution';
import { useStudyRecords, type Session } from '../../study-records';
import { createSessionMachine, type Selection } from '../domain/sessionMachine';

/** Runs `session` over `unansweredIds`, which has at least one id and is read only on mount. */
export function useQuestionSession(session: Session, unansweredIds: string[]) {
  const { recordAnswers } = useStudyRecords();
  const contribution = useContribution();
  const stopwatch = useForegroundStopwatch();
  const { showWriteError } = useToast();

  async function saveAnswer(selection: Selection) {
    const newAnswers = await recordAnswers.execute(session.id, [
      { ...selection, durationSec: stopwatch.getElapsedSec() },
    ]);
    for (const { correct } of newAnswers) {
      AccessibilityInfo.announceForAccessibility(correct ? '正解' : '不正解');
      // The user's own record is stored, so a failed contribution shows no error.
      contribution
        .queueAnswer({ ...selection, correct })
        .catch(() => undefined);
    }
  }

  const [machine] = useState(() =>
    createSessionMachine(unansweredIds, {
      saveAnswer,
      onSaveError: showWriteError,
      onNextQuestion: () => stopwatch.reset(),
    }),
  );
  const [state, send] = useMachine(machine);
  const { remainingQuestionIds, chosenIndex } = state.context;

  return {
    questionId: remainingQuestionIds[0],
    position: session.questionIds.length - remainingQuestionIds.length + 1,
    chosenIndex,
    isLastQuestion: remainingQuestionIds.length === 1,
    isRevealed: state.matches('revealed'),
    isFinished: state.matches({ revealed: 'finished' }),
    chooseAnswer: (choiceIndex: number) =>
      send({ type: 'choose', choiceIndex }),
    confirmAnswer: () => send({ type: 'confirm' }),
    goToNext: () => send({ type: 'next' }),
  };
}
