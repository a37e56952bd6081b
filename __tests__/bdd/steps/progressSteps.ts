import { waitFor } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { bank } from '../../utils/studyFixtures';
import { scenario } from '../support/scenario';
import type { DeviceName } from '../support/ScenarioServer';

const FIRST_ERA_YEAR = 3;

const EMPTY_HOME_TEXTS = [
  'ドボトレ',
  '2級土木施工管理 第一次検定',
  '年度を選んで始めましょう',
  '電波のない現場でも、1問から解けます。',
  '年度を選ぶ',
  'ホーム',
  '演習',
  '分析',
];

/** Newest first, without a gap. */
function listYearNames(): string[] {
  const newestEraYear = Math.max(...bank.exams.map(exam => exam.eraYear));
  return Array.from(
    { length: newestEraYear - FIRST_ERA_YEAR + 1 },
    (_, index) => `令和${newestEraYear - index}年度`,
  );
}

export const defineProgressSteps: StepDefinitions = ({ then }) => {
  then(
    /^Home on the (phone|tablet) shows only the empty prompt$/,
    (deviceName: DeviceName) =>
      waitFor(() => {
        const texts = scenario.getDevice(deviceName).screen.getAllByText(/./);
        expect(texts.map(text => text.props.children)).toEqual(
          EMPTY_HOME_TEXTS,
        );
      }),
  );

  then(
    /^Home on the (phone|tablet) shows (\d+) answered questions$/,
    async (deviceName: DeviceName, answeredCount: string) => {
      const { screen } = scenario.getDevice(deviceName);
      const label = `解答した問題 ${answeredCount} / ${bank.questions.length}問`;
      expect(await screen.findByLabelText(label)).toBeVisible();
    },
  );

  then('the years are listed from the newest down to Reiwa 3', () => {
    const { screen } = scenario.activeDevice;
    const headings = screen.getAllByRole('heading', { name: /年度$/ });
    expect(headings.map(heading => heading.props.children)).toEqual(
      listYearNames(),
    );
  });

  then('both sittings of every year show 0 answered', () => {
    const { screen } = scenario.activeDevice;
    for (const yearName of listYearNames()) {
      for (const sitting of ['前期', '後期']) {
        const name = new RegExp(`^${yearName} ${sitting}、\\d+問中0問解答`);
        expect(screen.getByRole('button', { name })).toBeVisible();
      }
    }
  });
};
