import { within } from '@testing-library/react-native';
import { Circle, Line } from 'react-native-svg';
import {
  launchSeededPhone,
  type SeedRecords,
} from '../../../../__tests__/utils/launchSeededPhone';
import {
  answerQuestions,
  bank,
  createAnswerInput,
} from '../../../../__tests__/utils/studyFixtures';
import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import { pressButton } from '../../../../__tests__/utils/userActions';
import { AnalysisScreen } from '../screens/AnalysisScreen';

jest.useFakeTimers();

/** R8-2 with 11 wrong answers in 法規, 6 in 土木一般, 2 in 専門土木 and 1 in 施工管理法. */
const seedWholePaper: SeedRecords = studyRecords => {
  const results = bank
    .getExam('R8-2')
    .questions.map(({ id, field, topic, number }) => [
      id,
      field !== 'regulations' &&
        topic !== 'rivers' &&
        ![6, 7, 8, 9, 10, 11, 66].includes(number),
    ]);
  return answerQuestions(studyRecords, Object.fromEntries(results));
};

/** Today is 8 January, and 7 January has no answer. */
const seedThreeDays: SeedRecords = async studyRecords => {
  const inputs = [
    { questionId: 'R8-2-001', date: '2027-01-05', isCorrect: true },
    { questionId: 'R8-1-001', date: '2027-01-06', isCorrect: false },
    { questionId: 'R8-1-002', date: '2027-01-08', isCorrect: true },
    { questionId: 'R3-1-001', date: '2027-01-08', isCorrect: false },
  ].map(({ questionId, date, isCorrect }) => ({
    ...createAnswerInput(questionId, isCorrect),
    answeredAt: `${date}T01:00:00.000Z`,
  }));
  const { id } = await studyRecords.startSession.execute({
    mode: 'practice',
    questionIds: inputs.map(input => input.questionId),
  });
  await studyRecords.recordAnswers.execute(id, inputs);
};

async function openAnalysis(seedRecords: SeedRecords): Promise<TestPhone> {
  const phone = await launchSeededPhone(seedRecords, 'lifetime');
  await pressButton(phone, '分析');
  await phone.screen.findByText('学習記録');
  return phone;
}

/** Every string and number that the Analysis tab passes to a component, geometry included. */
async function listRenderedValues(phone: TestPhone): Promise<unknown[]> {
  await pressButton(phone, '分析');
  return phone.screen
    .UNSAFE_getByType(AnalysisScreen)
    .findAll(node => typeof node.type !== 'string')
    .flatMap(node => Object.values(node.props).flat())
    .filter(value => ['string', 'number'].includes(typeof value));
}

describe('the locked Analysis tab', () => {
  it('is the same sample with and without a history', async () => {
    const emptyPhone = await TestPhone.launch();
    const expectedValues = await listRenderedValues(emptyPhone);
    emptyPhone.quitApp();

    const phone = await launchSeededPhone(seedWholePaper);

    expect(await listRenderedValues(phone)).toEqual(expectedValues);
    expect(expectedValues).toContain('分析グラフの見本');
  });
});

describe('the Analysis tab', () => {
  it('draws no point and no line for a day without answers', async () => {
    const { screen } = await openAnalysis(seedThreeDays);

    const chart = within(
      screen.getByRole('img', { name: /。1\/5 100%、1\/6 0%、1\/8 50%$/ }),
    );
    const points = chart.UNSAFE_getAllByType(Circle).map(({ props }) => props);
    const slopedLines = chart
      .UNSAFE_getAllByType(Line)
      .map(({ props }) => props)
      .filter(({ y1, y2 }) => y1 !== y2);
    expect(points).toHaveLength(3);
    expect(slopedLines).toMatchObject([{ x1: points[0].cx, x2: points[1].cx }]);
  });

  it('shows the days studied, the questions per day and the progress by year', async () => {
    const { screen } = await openAnalysis(seedThreeDays);

    for (const label of [
      '学習した日 3日',
      '2027年1月7日（木） 0問',
      '2027年1月8日（金） 2問',
      '令和8年度 132問中3問',
      '令和3年度 122問中1問',
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it('labels the predicted score as an estimate, and plans each optional section', async () => {
    const { screen } = await openAnalysis(seedWholePaper);

    expect(screen.getByText('予想得点（目安）')).toBeVisible();
    expect(screen.getByText(/^\d+ \/ 45点$/)).toBeVisible();
    expect(
      screen.getAllByLabelText(/のおすすめテーマをドリルで解く$/),
    ).toHaveLength(3);
  });

  it('ranks the three weakest fields, each with a drill link', async () => {
    const phone = await openAnalysis(seedWholePaper);
    expect(
      phone.screen.getAllByText(/^\d\. /).map(text => text.props.children),
    ).toEqual(['1. 法規', '2. 土木一般', '3. 専門土木']);

    await pressButton(phone, '専門土木をドリルで解く');

    expect(
      phone.screen.getByRole('radio', { name: /^専門土木/ }),
    ).toBeChecked();
  });

  it('opens a field to its topics, each with its accuracy and a drill link', async () => {
    const phone = await openAnalysis(seedWholePaper);

    await pressButton(phone, '専門土木、正答率 90%');
    await pressButton(phone, /^河川、正答率 0%/);

    expect(
      phone.screen.getByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName(/^河川/);
  });
});
