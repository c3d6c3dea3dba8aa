import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWebLink } from '../../hooks/use-web-link';
import { useServices } from '../../services/services';
import { TextButton } from '../../ui/controls/text-button';
import { Notice } from '../../ui/surfaces/notice';

/** Opens the seller's notice under Japan's Act on Specified Commercial Transactions. */
export function LegalNoticeLink() {
  const { t } = useTranslation('settings');
  const { openUrl, failureMessage } = useWebLink(useServices().appInfo.legalNoticeUrl);
  return (
    <View style={failureMessage !== null && styles.withNotice}>
      <TextButton variant="subtle" label={t('legalNotice')} onPress={openUrl} />
      {failureMessage !== null && <Notice isAlert message={failureMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  withNotice: { width: '100%' },
});
