import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Character, type RabbitPose } from '../art/character';
import { useLayout } from '../layout/use-layout';
import { AnimatedView } from '../motion/animated-view';
import { useAnimation } from '../motion/use-animation';
import { PhraseText } from '../text/phrase-text';
import { colors, radii, spacing } from '../theme';

const RABBIT_HEIGHT = 150;
const RABBIT_OVERHANG = 66;
const SLIDE_UP: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { transform: [{ translateY: 80 }] },
    to: { transform: [{ translateY: 0 }] },
  }),
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
};

export interface SheetOverlayProps {
  title: string;
  message?: string;
  pose?: RabbitPose;
  /** Runs on a tap outside the panel, and on Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

export function SheetOverlay({ title, message, pose, onClose, children }: SheetOverlayProps) {
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useLayout();
  const animation = useAnimation(SLIDE_UP);
  const hasRabbit = pose !== undefined && !isShort;
  const paddingTop = insets.top + (hasRabbit ? RABBIT_OVERHANG : spacing.xl);

  return (
    <View
      style={[
        styles.overlay,
        isWide && [styles.wideOverlay, { paddingBottom: insets.bottom + spacing.md }],
        { paddingTop },
      ]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
      <AnimatedView
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isWide ? styles.widePanel : { paddingBottom: insets.bottom },
          animation,
        ]}
      >
        {hasRabbit && (
          <Character name={`rabbit-${pose}`} height={RABBIT_HEIGHT} style={styles.rabbit} />
        )}
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, hasRabbit && styles.contentBelowRabbit]}
        >
          <PhraseText role="heading" variant="title" size={22} align="center">
            {title}
          </PhraseText>
          {message !== undefined && (
            <PhraseText color="textSecondary" align="center">
              {message}
            </PhraseText>
          )}
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </AnimatedView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideOverlay: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  widePanel: {
    maxWidth: 460,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  rabbit: { alignSelf: 'center', marginTop: -RABBIT_OVERHANG },
  content: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xl },
  contentBelowRabbit: { paddingTop: spacing.xs },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
