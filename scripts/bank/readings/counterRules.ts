import { compileOverride, type ReadingRule } from './ReadingRule';

const ANY_NUMBER = /\d$/;
const ENDS_IN_GEMINATE = /([168]|\d0)$/; // いっ, ろっ, はっ, じゅっ, ひゃっ
const ENDS_IN_NASAL = /(3|000)$/; // さん, せん, まん
const ENDS_IN_GEMINATE_OR_NASAL = /([13468]|\d0)$/;
const NATIVE_DAY_COUNT = /(?<![\d.,])([2-9]|10|20|\d+4)$/; // ふつか to とおか, はつか, じゅうよっか
const NATIVE_PERSON_COUNT = /(?<![\d.,])[12]$/; // ひとり, ふたり

/** The first pattern that matches the preceding number selects the reading. */
const COUNTER_READINGS: [counter: string, number: RegExp, reading: string][] = [
  ['本', ENDS_IN_NASAL, 'ぼん'],
  ['本', ENDS_IN_GEMINATE, 'ぽん'],
  ['本', ANY_NUMBER, 'ほん'],
  ['杯', ENDS_IN_NASAL, 'ばい'],
  ['杯', ENDS_IN_GEMINATE, 'ぱい'],
  ['杯', ANY_NUMBER, 'はい'],
  ['分', ENDS_IN_GEMINATE_OR_NASAL, 'ぷん'],
  ['分', ANY_NUMBER, 'ふん'],
  ['分間', ENDS_IN_GEMINATE_OR_NASAL, 'ぷんかん'],
  ['分間', ANY_NUMBER, 'ふんかん'],
  ['日', NATIVE_DAY_COUNT, 'か'],
  ['日', ANY_NUMBER, 'にち'],
  ['日間', NATIVE_DAY_COUNT, 'かかん'],
  ['日間', ANY_NUMBER, 'にちかん'],
  ['人', NATIVE_PERSON_COUNT, 'り'],
  ['人', ANY_NUMBER, 'にん'],
];

export const COUNTER_RULES: ReadingRule[] = COUNTER_READINGS.flatMap(
  ([counter, beforePattern, reading]) => {
    const rule = compileOverride({
      text: `#${counter}`,
      reading: `#${reading}`,
    });
    return rule ? [{ ...rule, beforePattern }] : [];
  },
);
