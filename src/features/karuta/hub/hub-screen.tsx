import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Texture } from '../../../ui/art/texture';
import { Columns } from '../../../ui/layout/columns';
import { ContentColumn } from '../../../ui/layout/content-column';
import { useLayout } from '../../../ui/layout/use-layout';
import { useSideInsetStyles } from '../../../ui/layout/use-side-inset-styles';
import { Header, HeaderButton } from '../../../ui/screen/header';
import { Screen } from '../../../ui/screen/screen';
import { ListPanel } from '../../../ui/surfaces/panel';
import { SectionHeader } from '../../../ui/text/section-header';
import { colors, spacing } from '../../../ui/theme';
import { CardSetSection } from '../card-set-section';
import { HelpSheet } from './help-sheet';
import { OpponentPicker } from './opponent-picker';
import { PracticeSection } from './practice-section';

export function KarutaHubScreen() {
  const { t } = useTranslation('karuta');
  const { isWide } = useLayout();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const { margins, padding } = useSideInsetStyles();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const helpButton = (
    <HeaderButton label={t('help.title')} icon={QuestionIcon} onPress={() => setIsHelpOpen(true)} />
  );

  return (
    <Screen
      tone="night"
      contentWidth="full"
      coversBottomInset
      header={<Header title={t('title')} trailing={helpButton} />}
    >
      <ScrollView
        bounces={false}
        style={margins}
        contentContainerStyle={[styles.scrollContent, padding]}
      >
        <OpponentPicker />
        <View style={[styles.paper, margins, padding, { paddingBottom }]}>
          <Texture name="washi" />
          <ContentColumn>
            <Columns
              start={<PracticeSection />}
              end={
                <>
                  {isWide && <SectionHeader title={t('hub.cards')} />}
                  <ListPanel>
                    <CardSetSection />
                  </ListPanel>
                </>
              }
            />
          </ContentColumn>
        </View>
      </ScrollView>
      {isHelpOpen && <HelpSheet onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  paper: { flexGrow: 1, paddingTop: spacing.sm, backgroundColor: colors.background },
});
