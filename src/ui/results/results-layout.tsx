import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '../controls/double-tap-guard';
import { Screen } from '../screen/screen';
import { spacing } from '../theme';
import { ResultsBackdrop } from './results-backdrop';

interface ResultsLayoutProps {
  isCelebration: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** A results screen, which the last tap of the activity cannot dismiss. */
export function ResultsLayout({ isCelebration, footer, children }: ResultsLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <Screen
      header={<View style={{ height: insets.top }} />}
      backdrop={<ResultsBackdrop isCelebration={isCelebration} />}
      footer={<DoubleTapGuard style={styles.footer}>{footer}</DoubleTapGuard>}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs },
});
