export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export function resolveLanguage(
  setting: Language | 'system',
  deviceLanguageCode: string | null,
): Language {
  if (setting !== 'system') return setting;
  return deviceLanguageCode === 'ja' ? 'ja' : 'en';
}
