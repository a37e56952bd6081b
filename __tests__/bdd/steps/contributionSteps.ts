import { act, fireEvent, waitFor } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { getChoiceIndex } from '../../utils/studyFixtures';
import { isCorrectResult, runInDataManagement } from '../support/actions';
import { scenario } from '../support/scenario';

type SeedRow = Record<'questionId' | 'correctCount' | 'wrongCount', string>;
type AnswerRow = Record<'questionId' | 'result', string>;

function createExpectedPayload({ questionId, result }: AnswerRow) {
  const isCorrect = isCorrectResult(result);
  return {
    installId: expect.any(String),
    questionId,
    chosenIndex: getChoiceIndex(questionId, isCorrect),
    correct: isCorrect,
    appVersion: scenario.activeDevice.device.appVersion,
  };
}

export const defineContributionSteps: StepDefinitions = ({
  given,
  when,
  then,
}) => {
  given(
    'other users have contributed these answers:',
    async (rows: SeedRow[]) => {
      const { server } = scenario;
      for (const { questionId, correctCount, wrongCount } of rows) {
        await server.seedAnswers(questionId, true, Number(correctCount));
        await server.seedAnswers(questionId, false, Number(wrongCount));
      }
    },
  );

  when('I turn contribution on', () =>
    runInDataManagement(scenario.activeDevice, async ({ screen }) => {
      const toggle = screen.getByRole('switch', { name: '解答を匿名で送る' });
      expect(toggle).not.toBeChecked();
      await act(async () => fireEvent(toggle, 'valueChange', true));
      expect(toggle).toBeChecked();
    }),
  );

  // No screen shows the queue, so this reads the device's storage.
  then('the contribution queue becomes empty', () =>
    waitFor(() => {
      const { values } = scenario.activeDevice.device.keyValueStore;
      expect(values.get('contribution')).toContain('"queue":[]');
    }),
  );

  then('the server has received only requests for rates', async () => {
    const { server } = scenario;
    expect(await waitFor(() => server.countContributedAnswers())).toBe(0);
    expect(
      server.phoneRequests.filter(
        ({ method, url }) => method !== 'GET' || !url.startsWith('/v1/rates'),
      ),
    ).toEqual([]);
  });

  then(
    'the server has received exactly these answers from me:',
    (rows: AnswerRow[]) =>
      waitFor(async () => {
        const { server } = scenario;
        const countedAnswerCount = await server.countContributedAnswers();
        const payloads = server.phoneRequests
          .filter(request => request.url === '/v1/answers')
          .map(request => JSON.parse(request.body));
        expect(payloads).toEqual(rows.map(createExpectedPayload));
        expect(countedAnswerCount).toBe(rows.length);
      }),
  );
};
