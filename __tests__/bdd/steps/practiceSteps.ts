import type { StepDefinitions } from 'jest-cucumber';
import { stripMarkup } from '../../../src/features/question-bank';
import { bank } from '../../utils/studyFixtures';
import {
  answerQuestion,
  findQuestionId,
  goToNext,
  pressControl,
  startPractice,
} from '../../utils/userActions';
import { answerAndInterrupt, isCorrectResult } from '../support/actions';
import { scenario } from '../support/scenario';

async function findQuestion() {
  return bank.getQuestion(await findQuestionId(scenario.activeDevice));
}

export const definePracticeSteps: StepDefinitions = ({ given, when, then }) => {
  given(/^I start practising "(.+)"$/, (examName: string) =>
    startPractice(scenario.activeDevice, examName),
  );

  given(
    /^I have answered "(.+)" in "(.+)"$/,
    async (results: string, examName: string) => {
      await startPractice(scenario.activeDevice, examName);
      await answerAndInterrupt(scenario.activeDevice, results);
    },
  );

  when(/^I confirm a (correct|wrong) choice$/, (result: string) =>
    answerQuestion(scenario.activeDevice, isCorrectResult(result)),
  );

  when(
    /^I confirm a (correct|wrong) choice on the next question$/,
    async (result: string) => {
      await goToNext(scenario.activeDevice);
      await answerQuestion(scenario.activeDevice, isCorrectResult(result));
    },
  );

  when('I bookmark the question', () =>
    pressControl(scenario.activeDevice, 'switch', '保存'),
  );

  then('I see the wrong mark and the correct choice', async () => {
    const { screen } = scenario.activeDevice;
    const correctNumber = (await findQuestion()).correctIndex + 1;
    const name = new RegExp(`^選択肢${correctNumber}、正解の選択肢`);
    expect(screen.getByText('不正解')).toBeVisible();
    expect(screen.getByText(`答えは ${correctNumber} です`)).toBeVisible();
    expect(screen.getByRole('radio', { name, checked: false })).toBeVisible();
  });

  then('I see the explanation', async () => {
    const { screen } = scenario.activeDevice;
    const { explanation, choiceExplanations } = await findQuestion();
    for (const markup of [explanation, ...choiceExplanations]) {
      expect(screen.getByText(stripMarkup(markup))).toBeVisible();
    }
  });

  then(
    /^the everyone's-rate is (\d+%) of (\d+) answers$/,
    async (percent: string, sampleSize: string) => {
      const { screen } = scenario.activeDevice;
      const correctNumber = (await findQuestion()).correctIndex + 1;
      expect(await screen.findByText(`${sampleSize}人が解答`)).toBeVisible();
      expect(
        screen.getByLabelText(`正解の${correctNumber}を選んだ人 ${percent}`),
      ).toBeVisible();
      // Once as the rate, and once as the share of the correct choice.
      expect(screen.getAllByText(percent)).toHaveLength(2);
    },
  );
};
