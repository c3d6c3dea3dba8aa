import englishReferences from '../../assets/poems/reference.en.json';
import japaneseReferences from '../../assets/poems/reference.ja.json';
import { getItemAt } from '../domain/arrays';
import type { Language } from '../domain/language';
import { poemReferenceSchema, type PoemReference } from '../domain/reference';

const REFERENCES_BY_LANGUAGE = { en: englishReferences, ja: japaneseReferences };

/** Validates one entry per call, which keeps the other 199 out of start-up. */
export function getPoemReference(poemNumber: number, language: Language): PoemReference {
  return poemReferenceSchema.parse(getItemAt(REFERENCES_BY_LANGUAGE[language], poemNumber - 1));
}
