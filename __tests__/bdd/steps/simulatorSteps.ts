import type { StepDefinitions } from 'jest-cucumber';
import { bank, getChoiceIndex } from '../../utils/studyFixtures';
import {
  findQuestionId,
  pressButton,
  selectChoice,
} from '../../utils/userActions';
import { parseResults } from '../support/actions';
import { scenario } from '../support/scenario';

export const defineSimulatorSteps: StepDefinitions = ({ given, then }) => {
  given(/^I start the simulator for "(.+)"$/, async (examName: string) => {
    for (const name of ['演習', '模擬試験', examName, '試験を開始する']) {
      await pressButton(scenario.activeDevice, name);
    }
  });

  given(/^I select "(.+)" in the simulator$/, async (results: string) => {
    const { activeDevice } = scenario;
    for (const isCorrect of parseResults(results)) {
      const questionId = await findQuestionId(activeDevice);
      await selectChoice(activeDevice, getChoiceIndex(questionId, isCorrect));
      await pressButton(activeDevice, '次へ');
    }
  });

  then(
    /^the score is (\d+) out of (\d+)$/,
    (score: string, maxScore: string) => {
      const { screen } = scenario.activeDevice;
      expect(screen.getByText(`${score} / ${maxScore}点`)).toBeVisible();
    },
  );

  then(/^"(.+)" is marked as blank and wrong$/, (questionId: string) => {
    const row = scenario.activeDevice.screen.getByRole('button', {
      name: bank.getQuestionName(questionId),
    });
    expect(row).toHaveAccessibleName(/、不正解、未解答、/);
  });
};
