import type { GlossaryTerm } from '../../../../src/features/glossary/domain/GlossaryTerm';
import type { ExamFile } from '../../../../src/features/question-bank/domain/Exam';
import type { Question } from '../../../../src/features/question-bank/domain/Question';
import {
  formatExamId,
  formatQuestionId,
  type Content,
} from '../../content/Content';

const QUESTION_TEXTS = [
  {
    stem: '土を締め固める機械は<b>どれ</b>か。',
    choices: ['タイヤローラ', 'クラムシェル', 'ブレーカ', 'トレンチャ'],
  },
  {
    stem: 'コンクリートの軟らかさを調べる試験を<b>1つ</b>選べ。',
    choices: ['スランプ試験', '平板載荷試験', '透水試験', '針入度試験'],
  },
  {
    stem: '2点の高低差を測る器械として、<b>適当なもの</b>はどれか。',
    choices: ['レベル', '温度計', '騒音計', '風速計'],
  },
];

export function createQuestion({
  number = 1,
  examId = 'R8-1',
  ...overrides
}: Partial<Question> = {}): Question {
  return {
    id: formatQuestionId(examId, number),
    examId,
    number,
    field: 'generalCivil',
    topic: 'earthwork',
    sectionGroup: 'generalCivil',
    isOptional: false,
    ...QUESTION_TEXTS[0],
    correctIndex: 0,
    explanation: '目的に合うものを選びます。',
    choiceExplanations: [
      '目的に合います。',
      '用途が違います。',
      '対象が違います。',
      '方法が違います。',
    ],
    ...overrides,
  };
}

/** A valid R8-1 with three questions. `questionOverrides` apply by question index. */
export function createExam(
  { eraYear = 8, sitting = 'first', ...overrides }: Partial<ExamFile> = {},
  questionOverrides: Partial<Question>[] = [],
): ExamFile {
  const examId = formatExamId({ eraYear, sitting });
  return {
    id: examId,
    eraYear,
    sitting,
    timeLimitMin: 130,
    questionCount: 3,
    requiredAnswerCount: 3,
    contentSource: 'original',
    sections: [{ id: 'generalCivil', requiredAnswerCount: 3 }],
    questions: QUESTION_TEXTS.map((texts, index) =>
      createQuestion({
        examId,
        number: index + 1,
        ...texts,
        ...questionOverrides[index],
      }),
    ),
    ...overrides,
  };
}

export function createGlossary(): GlossaryTerm[] {
  return Array.from({ length: 400 }, (_, index) => ({
    id: `term-${index}`,
    term: `T${index}`,
    reading: 'てぃー',
    definition: '用語の説明です。',
  }));
}

export const GLOSSARY_USAGE = createGlossary()
  .map(({ term }) => term)
  .join('、');

/** Valid content whose third question uses every glossary term. */
export function createContent(): Content {
  return {
    exams: [createExam({}, [{}, {}, { explanation: GLOSSARY_USAGE }])],
    figures: {},
    glossary: createGlossary(),
    readingOverrides: [],
  };
}
