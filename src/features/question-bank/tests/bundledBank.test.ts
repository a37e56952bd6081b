import { bank } from '../../../../__tests__/utils/studyFixtures';
import { getPassMark, listPaperSections } from '../domain/Exam';
import { parseMarkup, stripMarkup } from '../domain/markup/parseMarkup';
import { getPlainText } from '../domain/markup/Span';
import { splitClusters } from '../domain/markup/splitClusters';
import { splitParagraphs } from '../domain/markup/splitParagraphs';
import {
  CELL_SEPARATOR,
  mapQuestionTexts,
  type Question,
} from '../domain/Question';

const PAPER_UNTIL_R5 = {
  requiredAnswerCount: 40,
  passMark: 24,
  timeLimitMin: 130,
  sections: [
    'generalCivil 1-11: 9',
    'specialisedCivil 12-31: 6',
    'regulations 32-42: 6',
    'commonEngineering 43-46: all',
    'constructionManagement 47-53: all',
    'managementSkills 54-61: all',
  ],
};

const PAPER_FROM_R6 = {
  requiredAnswerCount: 45,
  passMark: 27,
  timeLimitMin: 130,
  sections: [
    'engineeringBasics 1-5: all',
    'generalCivil 6-16: 9',
    'specialisedCivil 17-36: 6',
    'regulations 37-47: 6',
    'commonEngineering 48-51: all',
    'constructionManagement 52-58: all',
    'managementSkills 59-66: all',
  ],
};

/** Each piece of markup that is rendered on its own. */
function listTexts(question: Question): string[] {
  const texts: string[] = [];
  mapQuestionTexts(question, markup => {
    texts.push(...markup.split(CELL_SEPARATOR));
    return markup;
  });
  return texts;
}

describe('the bundled sittings', () => {
  it.each([3, 4, 5, 6, 7, 8])(
    'of Reiwa %i have the structure of the real paper',
    eraYear => {
      const papers = [`R${eraYear}-1`, `R${eraYear}-2`].map(examId => {
        const exam = bank.getExam(examId);
        return {
          requiredAnswerCount: exam.requiredAnswerCount,
          passMark: getPassMark(exam),
          timeLimitMin: exam.timeLimitMin,
          sections: listPaperSections(exam).map(section => {
            const { id, questions, isOptional, requiredAnswerCount } = section;
            const range = `${questions[0].number}-${questions.at(-1)?.number}`;
            return `${id} ${range}: ${
              isOptional ? requiredAnswerCount : 'all'
            }`;
          }),
        };
      });

      const expected = eraYear <= 5 ? PAPER_UNTIL_R5 : PAPER_FROM_R6;
      expect(papers).toEqual([expected, expected]);
    },
  );
});

describe('every bundled question with furigana', () => {
  const texts = bank.questions.flatMap(({ id }) =>
    listTexts(bank.getQuestionWithFurigana(id)),
  );

  it('parses to the same sentences as without furigana', () => {
    const plainTexts = bank.questions.flatMap(({ id }) =>
      listTexts(bank.getQuestion(id)),
    );

    expect(texts.map(stripMarkup)).toEqual(plainTexts.map(stripMarkup));
  });

  it('has a kana reading over every kanji, and over nothing else', () => {
    const rubyPattern = /<ruby>\p{Script=Han}+<rt>[ぁ-ゖー]+<\/ruby>/gu;

    const invalidTexts = texts.filter(text =>
      /\p{Script=Han}|<ruby>/u.test(text.replace(rubyPattern, '')),
    );

    expect(invalidTexts).toEqual([]);
  });

  it('can start no line with 、。）', () => {
    const clusterTexts = texts
      .flatMap(text => splitParagraphs(parseMarkup(text)))
      .flatMap(paragraph => splitClusters(paragraph.spans).map(getPlainText));

    expect(clusterTexts.filter(text => /^[、。）]/.test(text))).toEqual([]);
  });
});
