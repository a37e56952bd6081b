import { create as createFont, type Font } from 'fontkit';
import fs from 'node:fs';
import path from 'node:path';
import type { Violation } from '../content/ContentProblem';
import { FONTS_DIRECTORY } from '../projectPaths';

const FONT_CODE_POINTS = fs
  .readdirSync(FONTS_DIRECTORY)
  .filter(name => name.endsWith('.ttf'))
  .map(name => fs.readFileSync(path.join(FONTS_DIRECTORY, name)))
  .map(bytes => new Set((createFont(bytes) as Font).characterSet));

export function* checkGlyphs(
  propertyPath: string,
  text: string,
): Iterable<Violation> {
  for (const character of new Set(text.replaceAll('\n', ''))) {
    const codePoint = character.codePointAt(0) ?? 0;
    if (!FONT_CODE_POINTS.every(codePoints => codePoints.has(codePoint))) {
      const hex = codePoint.toString(16).toUpperCase().padStart(4, '0');
      yield [
        propertyPath,
        `the bundled font lacks ${JSON.stringify(character)} (U+${hex})`,
      ];
    }
  }
}
