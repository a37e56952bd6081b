import { launchSeededPhone } from '../../../__tests__/utils/launchSeededPhone';
import { launchIntoSession } from '../../../__tests__/utils/sessionScenarios';
import {
  answerQuestions,
  openStudyRecords,
} from '../../../__tests__/utils/studyFixtures';
import { TestPhone } from '../../../__tests__/utils/TestPhone';
import {
  answerQuestion,
  openSessionSetup,
  pressButton,
  startPractice,
} from '../../../__tests__/utils/userActions';
import { bundledBankSource } from '../../../content/generated';

function createSpiedBankSource() {
  return {
    catalog: bundledBankSource.catalog,
    loadExam: jest.fn(bundledBankSource.loadExam),
    loadFigures: jest.fn(bundledBankSource.loadFigures),
    loadReadings: jest.fn(bundledBankSource.loadReadings),
  };
}

describe('loading the bank', () => {
  it('needs no exam text, figure or reading before a question is shown', async () => {
    const bankSource = createSpiedBankSource();
    const phone = await TestPhone.create({ bankSource, plan: 'lifetime' });
    await answerQuestions(await openStudyRecords(phone.device), {
      'R8-2-001': false,
    });

    await phone.launchApp();
    await openSessionSetup(phone);

    expect(bankSource.loadExam).not.toHaveBeenCalled();
    expect(bankSource.loadFigures).not.toHaveBeenCalled();
    expect(bankSource.loadReadings).not.toHaveBeenCalled();
  });

  it('needs one sitting and no reading for a question with furigana off', async () => {
    const bankSource = createSpiedBankSource();

    const phone = await launchIntoSession(['R8-2-001'], { bankSource });
    await answerQuestion(phone, true);

    const loadedExamIds = new Set(bankSource.loadExam.mock.calls.flat());
    expect([...loadedExamIds]).toEqual(['R8-2']);
    expect(bankSource.loadReadings).not.toHaveBeenCalled();
  });
});

describe('a failed read at launch', () => {
  it('shows the retry screen and overwrites nothing, and a retry finds the records', async () => {
    const phone = await launchSeededPhone(studyRecords =>
      answerQuestions(studyRecords, { 'R8-2-001': true }),
    );
    const { keyValueStore } = phone.device;
    const storedValues = new Map(keyValueStore.values);

    keyValueStore.shouldFailReads = true;
    await phone.launchApp();
    expect(
      await phone.screen.findByText('データを読み込めませんでした'),
    ).toBeVisible();
    expect(keyValueStore.values).toEqual(storedValues);

    keyValueStore.shouldFailReads = false;
    await pressButton(phone, 'もう一度読み込む');
    expect(
      await phone.screen.findByLabelText(/^解答した問題 1 \//),
    ).toBeVisible();
  });
});

describe('a screen that throws', () => {
  let logError: jest.SpyInstance;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    logError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => logError.mockRestore());

  it('is replaced by an error screen that leads back to Home', async () => {
    const bankSource = createSpiedBankSource();
    bankSource.loadExam.mockImplementation(() => {
      throw new Error('Simulated render failure');
    });
    const phone = await TestPhone.launch({ bankSource });

    await startPractice(phone);
    await pressButton(phone, 'ホームに戻る');

    expect(
      await phone.screen.findByText('年度を選んで始めましょう'),
    ).toBeVisible();
  });
});
