import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { StyleSheet, View } from 'react-native';

import { useWebLink } from '../../hooks/use-web-link';
import { LinkRow, type ListRowProps } from '../../ui/controls/list-row';
import { Notice } from '../../ui/surfaces/notice';
import { spacing } from '../../ui/theme';

export function WebLinkRow({ url, ...rowProps }: ListRowProps & { url: string }) {
  const { openUrl, failureMessage } = useWebLink(url);
  return (
    <View style={failureMessage !== null && styles.withNotice}>
      <LinkRow {...rowProps} linkIcon={ArrowSquareOutIcon} onPress={openUrl} />
      {failureMessage !== null && <Notice isAlert message={failureMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  withNotice: { paddingBottom: spacing.sm },
});
