import { useMachine } from '@xstate/react';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../../shared/context/device';
import { useForegroundStopwatch } from '../../../shared/hooks/useForegroundStopwatch';
import { useToast } from '../../../shared/ui';
import type { ExamSession } from '../domain/ExamSession';
import { createExamMachine } from '../domain/examMachine';
import { getResponse } from '../domain/responses';
import { useSimulator } from './useSimulator';

export type ExamRunnerModel = ReturnType<typeof useExamRunner>;

export function useExamRunner(session: ExamSession) {
  const simulator = useSimulator();
  const { foreground } = useDevice();
  const stopwatch = useForegroundStopwatch();
  const { showWriteError } = useToast();

  function recordVisit(index: number, nextIndex = index) {
    const durationSec = stopwatch.getElapsedSec();
    stopwatch.reset();
    simulator
      .recordVisit(session.questionIds[index], durationSec, nextIndex)
      .catch(showWriteError);
  }

  const [machine] = useState(() =>
    createExamMachine(session.currentIndex, {
      onLeaveQuestion: recordVisit,
      submitExam: () => simulator.submitExam(),
      onSubmitError: showWriteError,
    }),
  );
  const [state, send] = useMachine(machine);
  const { questionIndex } = state.context;
  const questionId = session.questionIds[questionIndex];

  useEffect(
    () =>
      simulator.trackOpenVisit(() => ({
        questionId,
        durationSec: stopwatch.getElapsedSec(),
      })),
    [questionId, simulator, stopwatch],
  );

  const recordCurrentVisit = useEffectEvent(() => recordVisit(questionIndex));
  useEffect(() => {
    const unsubscribe = foreground.subscribe(() => recordCurrentVisit());
    return () => {
      unsubscribe();
      recordCurrentVisit();
    };
  }, [foreground]);

  return {
    questionId,
    questionIndex,
    isLastQuestion: questionIndex === session.questionIds.length - 1,
    chosenIndex: getResponse(session.responses, questionId).chosenIndex,
    isFlagged: session.flags.includes(questionId),
    isGridOpen: state.matches({ running: 'grid' }),
    isConfirming: state.matches({ running: 'confirming' }),
    setChoice: (choiceIndex: number | null) =>
      simulator.setChoice(questionId, choiceIndex).catch(showWriteError),
    toggleFlag: () => simulator.toggleFlag(questionId).catch(showWriteError),
    goToQuestion: (index: number) =>
      send({ type: 'goTo', questionIndex: index }),
    openGrid: () => send({ type: 'openGrid' }),
    requestSubmit: () => send({ type: 'requestSubmit' }),
    dismissSheet: () => send({ type: 'dismiss' }),
    submitExam: () => send({ type: 'submit' }),
  };
}
