import { createContext, use } from 'react';

import type { Language } from '../domain/language';

export const LanguageContext = createContext<Language>('en');

/** Unlike `useTranslation`, it is cheap enough for a component that a screen repeats many times. */
export function useLanguage(): Language {
  return use(LanguageContext);
}
