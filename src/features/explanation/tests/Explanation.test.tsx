import { waitFor } from '@testing-library/react-native';
import { launchIntoSession } from '../../../../__tests__/utils/sessionScenarios';
import { setUpStubServer } from '../../../../__tests__/utils/setUpStubServer';
import { bank } from '../../../../__tests__/utils/studyFixtures';
import {
  TestPhone,
  type TestPhoneOptions,
} from '../../../../__tests__/utils/TestPhone';
import {
  answerQuestion,
  findQuestionId,
  pressButton,
  pressControl,
} from '../../../../__tests__/utils/userActions';
import { bundledBankSource } from '../../../../content/generated';
import { createRate } from '../../answer-rates/tests/rateFixtures';
import type { BankSource } from '../../question-bank';

const QUESTION = {
  ...bank.getQuestion('R8-2-001'),
  explanation: '締固め度で管理します。',
  choiceExplanations: ['理由1', '理由2', '理由3', '締固め度とは別です。'],
  lawChangeNote: '令和7年に変わりました。',
  citation: '道路土工要綱',
};

const bankSource: BankSource = {
  ...bundledBankSource,
  loadExam: examId => ({ ...bank.getExam(examId), questions: [QUESTION] }),
};

const server = setUpStubServer();

async function openExplanation(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await launchIntoSession([QUESTION.id], {
    ...options,
    bankSource,
  });
  await answerQuestion(phone, true);
  return phone;
}

describe('an explanation', () => {
  it('has the verdict, the key point, four reasons, the law change and the citation', async () => {
    const phone = await openExplanation();

    for (const text of [
      '正解',
      `答えは ${QUESTION.correctIndex + 1} です`,
      QUESTION.explanation,
      ...QUESTION.choiceExplanations,
      QUESTION.lawChangeNote,
      QUESTION.citation,
    ]) {
      expect(phone.screen.getByText(text)).toBeVisible();
    }
  });

  it('shows the definition of a tapped term without leaving the question', async () => {
    const phone = await openExplanation();

    await pressControl(phone, 'link', '締固め度');
    expect(phone.screen.getByText('しめかためど')).toBeVisible();

    await pressButton(phone, '閉じる');
    expect(phone.screen.queryByText('しめかためど')).toBeNull();
    expect(await findQuestionId(phone)).toBe(QUESTION.id);
  });

  it('leads from a term to the glossary', async () => {
    const phone = await openExplanation();

    await pressControl(phone, 'link', '締固め度');
    await pressButton(phone, '用語集を開く');

    expect(phone.screen.getByLabelText('用語を検索')).toBeVisible();
  });

  it('opens the contact form with the question id filled in', async () => {
    const phone = await openExplanation();

    await pressButton(phone, 'この問題の誤りを報告');

    expect(phone.screen.getByDisplayValue('問題ID：R8-2-001')).toBeVisible();
  });

  it('has its rate offline after one launch online', async () => {
    const rates = [createRate(QUESTION.id, [400, 400, 400, 400])];
    server.getResponse = () => ({ status: 200, body: { rates } });
    const onlinePhone = await TestPhone.launch({ apiUrl: server.url });
    const { device } = onlinePhone;
    await waitFor(() =>
      expect(device.keyValueStore.values.has('answerRates')).toBe(true),
    );
    onlinePhone.quitApp();

    const offlinePhone = await openExplanation({ device });

    expect(offlinePhone.screen.getByText('1,600人が解答')).toBeVisible();
    expect(server.requests).toMatchObject([{ url: '/v1/rates' }]);
  });
});
