import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Texture } from '../art/texture';
import { ContentColumn, type ContentWidth } from '../layout/content-column';
import { CoveredEdgeContext } from '../layout/covered-edge';
import { colors, spacing } from '../theme';
import { useStatusBarStyle } from './use-status-bar-style';

/** `washi` is for study, `indigo` is washi under an indigo header, and `night` is all indigo. */
type ScreenTone = 'washi' | 'indigo' | 'night';

export const ScreenToneContext = createContext<ScreenTone>('washi');

interface ScreenProps {
  children: ReactNode;
  tone?: ScreenTone;
  /** A `Header`, which covers the top safe-area inset. Without one, `children` cover it. */
  header?: ReactNode;
  /** The main actions, which stay above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Absolutely positioned art behind the header and the content. */
  backdrop?: ReactNode;
  /** `full` has no margins and does not scroll; `children` then handle their own overflow. */
  contentWidth?: ContentWidth | 'full';
  /** Set it when `children` draw to the bottom of the display and cover that inset themselves. */
  coversBottomInset?: boolean;
}

export function Screen({
  children,
  tone = 'washi',
  header,
  footer,
  backdrop,
  contentWidth = 'wide',
  coversBottomInset = false,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const coveredEdge = use(CoveredEdgeContext);
  useStatusBarStyle(tone === 'washi' ? 'dark' : 'light');

  const safeAreaPadding = {
    paddingLeft: coveredEdge === 'left' ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: coveredEdge === 'bottom' || coversBottomInset ? 0 : insets.bottom,
  };

  return (
    <ScreenToneContext value={tone}>
      <View style={[styles.screen, tone === 'night' && styles.night, safeAreaPadding]}>
        {tone !== 'night' && <Texture name="washi" />}
        {backdrop}
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          {header}
          {contentWidth === 'full' ? (
            <View style={styles.body}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scrollContent}
            >
              <ContentColumn width={contentWidth} style={styles.content}>
                {children}
              </ContentColumn>
            </ScrollView>
          )}
          {footer && (
            <ContentColumn width="narrow" style={styles.footer}>
              {footer}
            </ContentColumn>
          )}
        </KeyboardAvoidingView>
      </View>
    </ScreenToneContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  night: { backgroundColor: colors.inverseSurface },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: spacing.sm, paddingBottom: spacing.md },
  footer: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
