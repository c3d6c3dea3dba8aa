import { readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

import { collectCharacters, FONT_SUBSETS } from './font-subsets';

/** The license description and URL, which the SIL Open Font License requires in each copy. */
const LICENSE_NAME_IDS = [13, 14];

async function generateFonts(): Promise<void> {
  for (const { sourcePath, outputPath, textFiles } of FONT_SUBSETS) {
    const characters = collectCharacters(textFiles);
    const font = await subsetFont(await readFile(sourcePath), characters.join(''), {
      targetFormat: 'sfnt',
      preserveNameIds: LICENSE_NAME_IDS,
    });
    await writeFile(outputPath, font);
    console.log(`${outputPath}: ${characters.length} characters, ${font.length} bytes`);
  }
}

void generateFonts();
