import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Character } from '../../ui/art/character';
import { Columns } from '../../ui/layout/columns';
import { DeferredContent } from '../../ui/layout/deferred-content';
import { useLayout } from '../../ui/layout/use-layout';
import { Header } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { PhraseText } from '../../ui/text/phrase-text';
import { spacing } from '../../ui/theme';
import { DisplaySettings } from './display-settings';
import { PurchaseLinks } from './purchase-links';
import { SoundSettings } from './sound-settings';
import { StudySettings } from './study-settings';
import { SupportLinks } from './support-links';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { isWide } = useLayout();
  return (
    <Screen header={<Header title={t('common:tabs.settings')} />}>
      <Columns
        start={
          <>
            <StudySettings />
            <DisplaySettings />
          </>
        }
        end={
          <DeferredContent isDeferred={!isWide}>
            <SoundSettings />
            <PurchaseLinks />
            <SupportLinks />
            <View style={styles.note}>
              <Character name="rabbit-greeting" height={84} />
              <PhraseText variant="caption" color="textSecondary" style={styles.noteText}>
                {t('privacyNote')}
              </PhraseText>
            </View>
          </DeferredContent>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  noteText: { flexShrink: 1 },
});
