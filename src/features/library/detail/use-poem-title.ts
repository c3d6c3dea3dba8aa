import { useTranslation } from 'react-i18next';

import { formatPoemNumeral } from '../../../domain/poem-text/kanji-numerals';
import { useLanguage } from '../../../i18n/use-language';
import { useAnnouncement } from '../../../ui/text/use-announcement';

/** Also announces the title, because the focus stays on the control that changed the poem. */
export function usePoemTitle(poemNumber: number): string {
  const { t } = useTranslation('poemDetail');
  const numeral = formatPoemNumeral(poemNumber, useLanguage());
  const title = t('title', { numeral });
  useAnnouncement(title);
  return title;
}
