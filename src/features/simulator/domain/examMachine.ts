import { assign, fromPromise, setup } from 'xstate';

type ExamEvent =
  | { type: 'goTo'; questionIndex: number }
  | { type: 'openGrid' }
  | { type: 'requestSubmit' }
  | { type: 'dismiss' }
  | { type: 'submit' };

interface ExamEffects {
  onLeaveQuestion(questionIndex: number, nextIndex: number): void;
  submitExam(): Promise<unknown>;
  onSubmitError(): void;
}

/** The flow of the exam screen. Selections and flags live in the stored session instead. */
export function createExamMachine(initialIndex: number, effects: ExamEffects) {
  return setup({
    types: {
      context: {} as { questionIndex: number },
      events: {} as ExamEvent,
    },
    actors: { submitExam: fromPromise(effects.submitExam) },
  }).createMachine({
    id: 'exam',
    context: { questionIndex: initialIndex },
    initial: 'running',
    states: {
      running: {
        initial: 'question',
        states: {
          question: { on: { openGrid: 'grid' } },
          grid: {},
          confirming: { on: { submit: '#exam.submitting' } },
        },
        on: {
          goTo: {
            target: '.question',
            actions: [
              ({ context, event }) =>
                effects.onLeaveQuestion(
                  context.questionIndex,
                  event.questionIndex,
                ),
              assign({ questionIndex: ({ event }) => event.questionIndex }),
            ],
          },
          requestSubmit: '.confirming',
          dismiss: '.question',
        },
      },
      submitting: {
        invoke: {
          src: 'submitExam',
          onDone: 'submitted',
          onError: { target: 'running', actions: effects.onSubmitError },
        },
      },
      submitted: { type: 'final' },
    },
  });
}
