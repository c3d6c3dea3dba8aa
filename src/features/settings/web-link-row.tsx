import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { LinkRow, type ListRowProps } from '../../ui/controls/list-row';
import { Notice } from '../../ui/surfaces/notice';
import { spacing } from '../../ui/theme';

/** Opens `url` in the browser, or shows it on a device that has none or restricts it. */
export function WebLinkRow({ url, ...rowProps }: ListRowProps & { url: string }) {
  const { t } = useTranslation('settings');
  const [hasFailed, setHasFailed] = useState(false);

  function openUrl() {
    setHasFailed(false);
    Linking.openURL(url).catch(() => setHasFailed(true));
  }

  return (
    <View style={hasFailed && styles.withNotice}>
      <LinkRow {...rowProps} linkIcon={ArrowSquareOutIcon} onPress={openUrl} />
      {hasFailed && <Notice isAlert message={t('linkFailure', { url })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  withNotice: { paddingBottom: spacing.sm },
});
