import { readFileSync } from 'node:fs';

import { create as parseFont, type Font } from 'fontkit';

import { collectCharacters, FONT_SUBSETS } from './font-subsets';

test.each(FONT_SUBSETS)(
  '$outputPath has a glyph for each character that it shows',
  ({ outputPath, textFiles }) => {
    const font = parseFont(readFileSync(outputPath)) as Font;
    const missingCharacters = collectCharacters(textFiles).filter(
      (character) => !font.hasGlyphForCodePoint(character.codePointAt(0)!),
    );
    expect(missingCharacters).toEqual([]);
  },
);
