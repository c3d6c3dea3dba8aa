import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { OpenFailure } from '../../db/open-database';
import { Button } from '../../ui/controls/button';
import { ContentColumn } from '../../ui/layout/content-column';
import { EmptyState } from '../../ui/surfaces/empty-state';
import { TextScaleProvider } from '../../ui/text/text-scale';
import { colors, spacing } from '../../ui/theme';
import { LanguageProvider } from './language-provider';

interface FailureScreenProps {
  failure: OpenFailure | 'crash';
  onRecover: () => void;
}

function FailureMessage({ failure, onRecover }: FailureScreenProps) {
  const { t } = useTranslation('startup');
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm }]}
    >
      <StatusBar style="dark" />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <ContentColumn width="narrow" style={styles.content}>
          <EmptyState title={t(`${failure}.title`)} message={t(`${failure}.message`)} />
        </ContentColumn>
      </ScrollView>
      <ContentColumn width="narrow">
        <Button label={t(`${failure}.action`)} onPress={onRecover} />
      </ContentColumn>
    </View>
  );
}

/** Depends on neither the router nor the stored settings, since either may be what failed. */
export function FailureScreen(props: FailureScreenProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <LanguageProvider setting="system">
      <TextScaleProvider textScale={1}>
        <FailureMessage {...props} />
      </TextScaleProvider>
    </LanguageProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
});
