import { mapQuestionTexts, type Question } from './Question';

export const KANJI_RUN_PATTERN = /[々\u3400-\u9fff\uf900-\ufaff]+/g;

/**
 * Wraps each kanji word of `question` in ruby markup.
 *
 * `readings` has one space-separated entry per word, in `mapQuestionTexts` order. An entry is
 * the word's kanji count (1 to 9) followed by its reading: "2せこう 2かんり" for 施工管理.
 */
export function addFurigana(question: Question, readings: string): Question {
  const entries = readings.split(' ');
  let entryIndex = 0;

  function annotateRun(run: string): string {
    let markup = '';
    for (let offset = 0; offset < run.length; ) {
      const entry = entries[entryIndex++];
      const word = run.slice(offset, offset + Number(entry?.[0]));
      if (word === '') {
        throw new Error(
          `Readings of ${question.id} are stale at "${run}"; run npm run bank:build`,
        );
      }
      markup += `<ruby>${word}<rt>${entry.slice(1)}</ruby>`;
      offset += word.length;
    }
    return markup;
  }

  return mapQuestionTexts(question, text =>
    text.replace(KANJI_RUN_PATTERN, annotateRun),
  );
}
