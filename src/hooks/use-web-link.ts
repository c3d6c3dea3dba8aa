import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

/** `failureMessage` shows `url` on a device that has no browser or restricts it. */
export function useWebLink(url: string) {
  const { t } = useTranslation('settings');
  const [hasFailed, setHasFailed] = useState(false);

  function openUrl() {
    setHasFailed(false);
    Linking.openURL(url).catch(() => setHasFailed(true));
  }

  return { openUrl, failureMessage: hasFailed ? t('linkFailure', { url }) : null };
}
