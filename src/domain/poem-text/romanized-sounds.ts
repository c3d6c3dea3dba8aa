import { toRomaji } from 'wanakana';

import type { Poem } from '../poem';

/** Romanizes the spoken sounds of `poem` from `startIndex` up to, but excluding, `endIndex`. */
export function romanizeSounds(poem: Poem, startIndex: number, endIndex: number): string {
  return toRomaji(poem.spokenReading.replaceAll(' ', '').slice(startIndex, endIndex));
}
