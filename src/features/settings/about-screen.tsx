import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { Icon } from '../../ui/controls/icon';
import { Columns } from '../../ui/layout/columns';
import { DeferredContent } from '../../ui/layout/deferred-content';
import { useLayout } from '../../ui/layout/use-layout';
import { Header } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { EmptyState } from '../../ui/surfaces/empty-state';
import { ListPanel } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';
import { Credits } from './credits';

const TOPICS = [
  { name: 'records', icon: DeviceMobileIcon },
  { name: 'voice', icon: SpeakerHighIcon },
  { name: 'commentary', icon: BookOpenTextIcon },
] as const;

function Overview() {
  const { appInfo } = useServices();
  const { t } = useTranslation(['settings', 'common']);
  return (
    <View>
      <EmptyState
        pose="reading"
        title={t('common:appName')}
        message={t('about.version', { version: appInfo.version })}
      />
      <ListPanel>
        {TOPICS.map(({ name, icon }) => (
          <View key={name} style={styles.topic}>
            <View style={styles.topicHeader}>
              <Icon glyph={icon} color="secondary" />
              <Text role="heading" variant="bodyBold" style={styles.topicTitle}>
                {t(`about.${name}.title`)}
              </Text>
            </View>
            <Text size={15}>{t(`about.${name}.body`)}</Text>
          </View>
        ))}
      </ListPanel>
    </View>
  );
}

export function AboutScreen() {
  const { t } = useTranslation('settings');
  const { isWide } = useLayout();
  return (
    <Screen header={<Header title={t('about.title')} />}>
      <Columns
        start={<Overview />}
        end={
          <DeferredContent isDeferred={!isWide}>
            <Credits />
          </DeferredContent>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { gap: spacing.xxs, paddingVertical: spacing.sm },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  topicTitle: { flex: 1 },
});
