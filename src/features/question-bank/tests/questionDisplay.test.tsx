import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { InMemoryKeyValueStore } from '../../../../__tests__/utils/InMemoryKeyValueStore';
import { bank } from '../../../../__tests__/utils/studyFixtures';
import { createQuestion } from '../../../../scripts/bank/tests/utils/fixtures';
import { openPreferenceStore, PreferencesProvider } from '../../preferences';
import { ChoiceList, QuestionBankProvider, QuestionStem, RichText } from '..';
import { Figure } from '../components/figure/Figure';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function renderContent(content: ReactElement | ReactElement[]) {
  const preferences = await openPreferenceStore(new InMemoryKeyValueStore());
  render(
    <PreferencesProvider service={preferences}>
      <QuestionBankProvider service={bank}>{content}</QuestionBankProvider>
    </PreferencesProvider>,
  );
}

describe('RichText', () => {
  it('is one Text element without furigana or a formula', async () => {
    await renderContent(
      <RichText markup="<blank>イ</blank>に<b>適当なもの</b>はどれか。" />,
    );

    expect(screen.getByText('（イ） に適当なものはどれか。')).toBeVisible();
  });

  it('draws furigana, and gives a screen reader the sentence once without it', async () => {
    await renderContent(
      <RichText markup="<ruby>法面<rt>のりめん</ruby>を<ruby>守<rt>まも</ruby>る。" />,
    );

    expect(screen.getByText('のりめん', INCLUDE_HIDDEN)).toBeOnTheScreen();
    expect(screen.getAllByLabelText('法面を守る。')).toHaveLength(1);
    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  it('stacks a fraction, and gives a screen reader its spoken form', async () => {
    await renderContent(<RichText markup="v＝<frac>Q<over>A</frac>" />);

    expect(screen.getAllByText(/^[QA]$/, INCLUDE_HIDDEN)).toHaveLength(2);
    expect(screen.getByLabelText('v＝A分のQ')).toBeVisible();
  });
});

describe('QuestionStem', () => {
  it('shows the name, field and topic of the question', async () => {
    await renderContent(<QuestionStem question={createQuestion()} />);

    expect(screen.getByText('令和8年度 前期 No.1 類題')).toBeVisible();
    expect(screen.getByText(/土木一般/)).toBeVisible();
    expect(screen.getByText(/土工/)).toBeVisible();
  });

  it('describes a data table row by row, with the header of each cell', async () => {
    const stemTable = {
      headers: ['測点', '後視（m）'],
      rows: [
        ['No.0', '1.5'],
        ['No.1', '0.8'],
      ],
    };

    await renderContent(
      <QuestionStem question={createQuestion({ stemTable })} />,
    );

    expect(
      screen.getByLabelText(
        '表。測点 No.0、後視（m） 1.5。測点 No.1、後視（m） 0.8',
      ),
    ).toHaveTextContent(/1\.5.*0\.8/);
  });
});

describe('ChoiceList', () => {
  it('shows each cell of a table choice with its column header', async () => {
    const question = createQuestion({
      choiceHeaders: ['作業', '機械'],
      choices: ['掘削|バックホウ', '運搬|ダンプ'],
    });

    await renderContent(<ChoiceList question={question} chosenIndex={null} />);

    expect(
      screen.getByRole('radio', { name: '選択肢2、作業 運搬、機械 ダンプ' }),
    ).toHaveTextContent(/作業運搬機械ダンプ/);
  });

  it('does not reveal the answer before it is confirmed', async () => {
    await renderContent(
      <ChoiceList question={createQuestion()} chosenIndex={1} />,
    );

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      '選択肢2、クラムシェル',
    );
    expect(screen.queryByRole('radio', { name: /正解/ })).toBeNull();
  });

  it('accepts no other choice once it is revealed', async () => {
    await renderContent(
      <ChoiceList question={createQuestion()} chosenIndex={1} isRevealed />,
    );

    expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(4);
  });
});

describe('Figure', () => {
  const imagePaths = bank.questions.flatMap(
    ({ id }) => bank.getQuestion(id).imagePath ?? [],
  );

  it('renders every bundled figure', async () => {
    await renderContent(
      imagePaths.map(imagePath => (
        <Figure key={imagePath} imagePath={imagePath} description="模式図" />
      )),
    );

    expect(screen.getAllByLabelText(/模式図/)).toHaveLength(imagePaths.length);
  });

  it('opens full screen and closes again', async () => {
    await renderContent(
      <Figure imagePath={imagePaths[0]} description="模式図" />,
    );

    fireEvent.press(screen.getByRole('button', { name: /^図を拡大/ }));
    expect(screen.getByRole('img', { name: '模式図' })).toBeVisible();

    fireEvent.press(screen.getByRole('button', { name: '図を閉じる' }));
    expect(screen.queryByRole('img', { name: '模式図' })).toBeNull();
  });
});
