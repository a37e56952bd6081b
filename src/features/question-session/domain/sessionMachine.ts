import { assign, fromPromise, setup } from 'xstate';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../shared/domain/time';

export interface Selection {
  questionId: string;
  chosenIndex: number;
}

interface SessionContext {
  /** The current question first. */
  remainingQuestionIds: string[];
  chosenIndex: number | null;
}

type SessionEvent =
  | { type: 'choose'; choiceIndex: number }
  | { type: 'confirm' }
  | { type: 'next' };

interface SessionEffects {
  saveAnswer(selection: Selection): Promise<void>;
  onSaveError(): void;
  onNextQuestion(): void;
}

export function createSessionMachine(
  remainingQuestionIds: string[],
  effects: SessionEffects,
) {
  return setup({
    types: { context: {} as SessionContext, events: {} as SessionEvent },
    actors: {
      saveAnswer: fromPromise(({ input }: { input: Selection }) =>
        effects.saveAnswer(input),
      ),
    },
  }).createMachine({
    id: 'session',
    context: { remainingQuestionIds, chosenIndex: null },
    initial: 'answering',
    states: {
      answering: {
        on: {
          choose: {
            actions: assign({ chosenIndex: ({ event }) => event.choiceIndex }),
          },
          confirm: {
            guard: ({ context }) => context.chosenIndex !== null,
            target: 'saving',
          },
        },
      },
      saving: {
        invoke: {
          src: 'saveAnswer',
          input: ({ context }) => ({
            questionId: context.remainingQuestionIds[0],
            chosenIndex: context.chosenIndex as number,
          }),
          onDone: 'revealed',
          onError: { target: 'answering', actions: effects.onSaveError },
        },
      },
      revealed: {
        initial: 'debouncing',
        states: {
          // 次へ replaces 解答する under the thumb, so it ignores the second tap of a double tap.
          debouncing: { after: { [DOUBLE_TAP_INTERVAL_MS]: 'ready' } },
          ready: {
            on: {
              next: [
                {
                  guard: ({ context }) =>
                    context.remainingQuestionIds.length === 1,
                  target: 'finished',
                },
                {
                  target: '#session.answering',
                  actions: [
                    assign(({ context }) => ({
                      remainingQuestionIds:
                        context.remainingQuestionIds.slice(1),
                      chosenIndex: null,
                    })),
                    effects.onNextQuestion,
                  ],
                },
              ],
            },
          },
          finished: {},
        },
      },
    },
  });
}
