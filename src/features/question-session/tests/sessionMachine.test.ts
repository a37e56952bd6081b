import { setImmediate as flushPromises } from 'node:timers/promises';
import { createActor, SimulatedClock } from 'xstate';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../shared/domain/time';
import { createSessionMachine } from '../domain/sessionMachine';

function startMachine() {
  const saveAnswer = jest.fn().mockResolvedValue(undefined);
  const clock = new SimulatedClock();
  const machine = createSessionMachine(['R8-2-001', 'R8-2-002'], {
    saveAnswer,
    onSaveError: jest.fn(),
    onNextQuestion: jest.fn(),
  });
  return { actor: createActor(machine, { clock }).start(), clock, saveAnswer };
}

describe('the session machine', () => {
  it('saves nothing until a choice is selected', () => {
    const { actor, saveAnswer } = startMachine();

    actor.send({ type: 'confirm' });

    expect(saveAnswer).not.toHaveBeenCalled();
  });

  it('saves the last selection, and ignores any after the confirmation', async () => {
    const { actor, saveAnswer } = startMachine();

    actor.send({ type: 'choose', choiceIndex: 2 });
    actor.send({ type: 'choose', choiceIndex: 0 });
    actor.send({ type: 'confirm' });
    actor.send({ type: 'choose', choiceIndex: 3 });
    await flushPromises();

    expect(saveAnswer.mock.calls).toEqual([
      [{ questionId: 'R8-2-001', chosenIndex: 0 }],
    ]);
    expect(actor.getSnapshot().context.chosenIndex).toBe(0);
  });

  it('stays on the explanation until the double tap interval has passed', async () => {
    const { actor, clock } = startMachine();
    actor.send({ type: 'choose', choiceIndex: 1 });
    actor.send({ type: 'confirm' });
    await flushPromises();

    clock.increment(DOUBLE_TAP_INTERVAL_MS - 1);
    actor.send({ type: 'next' });
    expect(actor.getSnapshot().matches('revealed')).toBe(true);

    clock.increment(1);
    actor.send({ type: 'next' });
    expect(actor.getSnapshot()).toMatchObject({
      value: 'answering',
      context: { remainingQuestionIds: ['R8-2-002'], chosenIndex: null },
    });
  });
});
