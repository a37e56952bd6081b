import {
  SITTING_LABELS,
  type Exam,
  type ExamSection,
} from '../../../src/features/question-bank/domain/Exam';
import type { Question } from '../../../src/features/question-bank/domain/Question';
import {
  FIELD_LABELS,
  SECTION_LABELS,
  TOPIC_LABELS,
} from '../../../src/features/question-bank/domain/taxonomy';
import {
  answerCodec,
  choiceCodec,
  countCodec,
  createLabelCodec,
  createOptionalCodec,
  stemTableCodec,
  tableRowCodec,
  textCodec,
  type CellCodec,
} from './cellCodecs';

export interface Column<Value = unknown> {
  header: string;
  /** In half-width characters. */
  width: number;
  codec: CellCodec<Value>;
}

export interface SheetLayout<Row> {
  name: string;
  /** By property path, in export order. */
  columns: { [Key in keyof Required<Row>]: Column<Row[Key]> };
}

export type ExamRow = Omit<Exam, 'id' | 'sections' | 'questions'>;

type ChoiceProperty = 'choices' | 'choiceExplanations';
type DerivedProperty = 'id' | 'examId' | 'isOptional';
export type QuestionRow = Omit<Question, ChoiceProperty | DerivedProperty> &
  Record<`${ChoiceProperty}[${0 | 1 | 2 | 3}]`, string>;

export function listColumns<Row>(layout: SheetLayout<Row>) {
  return Object.entries<Column>(layout.columns).map(([key, column]) => ({
    ...column,
    key: key as keyof Row & string,
  }));
}

function defineColumn<Value>(
  header: string,
  width: number,
  codec: CellCodec<Value>,
): Column<Value> {
  return { header, width, codec };
}

const sectionCodec = createLabelCodec(SECTION_LABELS);
const optionalTextCodec = createOptionalCodec(textCodec);

export const EXAM_SHEET: SheetLayout<ExamRow> = {
  name: '試験',
  columns: {
    eraYear: defineColumn('年度（令和）', 16, countCodec),
    sitting: defineColumn('前期・後期', 14, createLabelCodec(SITTING_LABELS)),
    timeLimitMin: defineColumn('試験時間（分）', 18, countCodec),
    questionCount: defineColumn('問題数', 12, countCodec),
    requiredAnswerCount: defineColumn('必要解答数', 14, countCodec),
    contentSource: defineColumn(
      '問題の出所',
      16,
      createLabelCodec({ original: 'オリジナル', official: '公式' }),
    ),
  },
};

export const SECTION_SHEET: SheetLayout<ExamSection> = {
  name: '区分',
  columns: {
    id: defineColumn('区分', 18, sectionCodec),
    requiredAnswerCount: defineColumn('必要解答数', 14, countCodec),
  },
};

export const QUESTION_SHEET: SheetLayout<QuestionRow> = {
  name: '問題',
  columns: {
    number: defineColumn('No.', 6, countCodec),
    sectionGroup: defineColumn('区分', 14, sectionCodec),
    field: defineColumn('分野', 14, createLabelCodec(FIELD_LABELS)),
    topic: defineColumn('単元', 16, createLabelCodec(TOPIC_LABELS)),
    stem: defineColumn('問題文', 60, textCodec),
    stemTable: defineColumn(
      '問題の表',
      30,
      createOptionalCodec(stemTableCodec),
    ),
    imagePath: defineColumn('図のファイル', 22, optionalTextCodec),
    imageAlt: defineColumn('図の説明', 36, optionalTextCodec),
    choiceHeaders: defineColumn(
      '選択肢の見出し',
      22,
      createOptionalCodec(tableRowCodec),
    ),
    'choices[0]': defineColumn('選択肢1', 36, choiceCodec),
    'choices[1]': defineColumn('選択肢2', 36, choiceCodec),
    'choices[2]': defineColumn('選択肢3', 36, choiceCodec),
    'choices[3]': defineColumn('選択肢4', 36, choiceCodec),
    correctIndex: defineColumn('正解', 8, answerCodec),
    alternateCorrectIndex: defineColumn(
      '別解',
      8,
      createOptionalCodec(answerCodec),
    ),
    explanation: defineColumn('解説', 60, textCodec),
    'choiceExplanations[0]': defineColumn('選択肢1の解説', 36, textCodec),
    'choiceExplanations[1]': defineColumn('選択肢2の解説', 36, textCodec),
    'choiceExplanations[2]': defineColumn('選択肢3の解説', 36, textCodec),
    'choiceExplanations[3]': defineColumn('選択肢4の解説', 36, textCodec),
    citation: defineColumn('根拠', 30, optionalTextCodec),
    lawChangeNote: defineColumn('法改正メモ', 36, optionalTextCodec),
  },
};
