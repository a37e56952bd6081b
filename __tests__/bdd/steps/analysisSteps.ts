import { within } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { Rect } from 'react-native-svg';
import { pressButton, pressControl } from '../../utils/userActions';
import { answerAndInterrupt } from '../support/actions';
import { scenario } from '../support/scenario';

type DrillRow = Record<'field' | 'results', string>;
type BarRow = Record<
  'field' | 'accuracy' | 'barPercent' | 'hasTooLittleData',
  string
>;

function readBar(field: string): BarRow {
  const row = scenario.activeDevice.screen.getByRole('button', {
    name: new RegExp(`^${field}、正答率`),
  });
  const [track, bar] = row.findAllByType(Rect);
  return {
    field,
    accuracy: within(row).getByText(/^(\d+%|—)$/).props.children,
    barPercent: ((bar.props.width * 100) / track.props.width).toFixed(0),
    hasTooLittleData: within(row).queryByText('データ不足') ? 'yes' : 'no',
  };
}

export const defineAnalysisSteps: StepDefinitions = ({ given, then }) => {
  given('I have answered these drills:', async (rows: DrillRow[]) => {
    const { activeDevice } = scenario;
    await pressButton(activeDevice, '演習');
    await pressButton(activeDevice, '分野別ドリル');
    for (const { field, results } of rows) {
      await pressControl(activeDevice, 'radio', field);
      await pressButton(activeDevice, '開始する');
      await answerAndInterrupt(activeDevice, results);
    }
    await pressButton(activeDevice, '戻る');
  });

  then('the accuracy bars are:', (rows: BarRow[]) => {
    expect(rows.map(({ field }) => readBar(field))).toEqual(rows);
  });
};
