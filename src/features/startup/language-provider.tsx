import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { resolveLanguage } from '../../domain/language';
import type { Settings } from '../../domain/settings';
import { createI18n } from '../../i18n/create-i18n';
import { LanguageContext } from '../../i18n/use-language';

interface LanguageProviderProps {
  setting: Settings['language'];
  children: ReactNode;
}

export function LanguageProvider({ setting, children }: LanguageProviderProps) {
  const [deviceLocale] = useLocales();
  const language = resolveLanguage(setting, deviceLocale.languageCode);
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </I18nextProvider>
  );
}
