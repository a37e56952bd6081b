import {
  mapQuestionTexts,
  type Question,
} from '../../../src/features/question-bank/domain/Question';

interface QuestionText {
  propertyPath: string;
  markup: string;
}

/** Lists the primitive values in `value` with their paths, such as `stemTable.rows[0][1]`. */
export function flattenProperties(
  value: unknown,
  propertyPath = '',
): [propertyPath: string, value: unknown][] {
  if (Array.isArray(value)) {
    return value.flatMap((item, index) =>
      flattenProperties(item, `${propertyPath}[${index}]`),
    );
  }
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([key, item]) =>
      flattenProperties(item, propertyPath ? `${propertyPath}.${key}` : key),
    );
  }
  return [[propertyPath, value]];
}

/** Lists the markup fields of `question` in `mapQuestionTexts` order. */
export function listQuestionTexts(question: Question): QuestionText[] {
  // `mapQuestionTexts` passes no path, so each text is replaced by a unique marker to find it.
  const markupByMarker = new Map<string, string>();
  const markedQuestion = mapQuestionTexts(question, markup => {
    const marker = `\0${markupByMarker.size}`;
    markupByMarker.set(marker, markup);
    return marker;
  });
  const pathByMarker = Object.fromEntries(
    flattenProperties(markedQuestion).map(([path, value]) => [value, path]),
  );
  return Array.from(markupByMarker, ([marker, markup]) => ({
    propertyPath: pathByMarker[marker],
    markup,
  }));
}
