import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Waves } from '../../ui/art/waves';
import { useContentSize } from '../../ui/layout/use-content-size';
import { useLayout } from '../../ui/layout/use-layout';
import { CloseButton } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { useTextScale } from '../../ui/text/text-scale';
import { colors, radii, spacing } from '../../ui/theme';
import { CARD_FAN_ASPECT_RATIO, CardFan } from './card-fan';

// On a phone, the fan gets the height that the offer and its notice leave at a text scale of 1.
const OFFER_HEIGHT = 508;
const NOTICE_HEIGHT = 72;
const MIN_FAN_HEIGHT = 104;
const PANE_MAX_WIDTH = 520;

interface UnlockLayoutProps {
  hasNotice: boolean;
  hasRabbit: boolean;
  children: ReactNode;
}

/** Sets the art above `children`, or beside them in a wide or landscape window. */
export function UnlockLayout({ hasNotice, hasRabbit, children }: UnlockLayoutProps) {
  const { isSideBySide } = useLayout();
  const { safeWidth, safeHeight } = useContentSize();
  const insets = useSafeAreaInsets();
  const textScale = useTextScale();

  const offerHeight = (OFFER_HEIGHT + (hasNotice ? NOTICE_HEIGHT : 0)) * textScale;
  const artWidth = isSideBySide ? Math.min(PANE_MAX_WIDTH, safeWidth / 2 - spacing.xl) : safeWidth;
  const artHeight = Math.max(0, safeHeight - (isSideBySide ? 2 * spacing.xxl : offerHeight));
  const fittedHeight = Math.min(artHeight, (artWidth - spacing.xl) / CARD_FAN_ASPECT_RATIO);

  return (
    <Screen
      tone={isSideBySide ? 'night' : 'indigo'}
      contentWidth="full"
      backdrop={isSideBySide && <Waves />}
    >
      <View style={[styles.closeButton, { top: insets.top + spacing.xxs }]}>
        <CloseButton />
      </View>
      <View style={[styles.panes, isSideBySide && styles.splitPanes, { paddingTop: insets.top }]}>
        <View style={isSideBySide ? styles.splitPane : [styles.art, { minHeight: artHeight }]}>
          {!isSideBySide && (
            <View style={[styles.sky, { top: -insets.top }]}>
              <Waves />
            </View>
          )}
          <CardFan height={Math.max(MIN_FAN_HEIGHT, fittedHeight)} hasRabbit={hasRabbit} />
        </View>
        <View style={isSideBySide ? [styles.splitPane, styles.offerPanel] : styles.offer}>
          {children}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', left: spacing.xs, zIndex: 1 },
  panes: { flex: 1 },
  splitPanes: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  splitPane: { flex: 1, maxWidth: PANE_MAX_WIDTH },
  art: { justifyContent: 'flex-end' },
  sky: {
    position: 'absolute',
    right: 0,
    bottom: spacing.sm,
    left: 0,
    backgroundColor: colors.inverseSurface,
  },
  offer: { flex: 1, justifyContent: 'space-between' },
  offerPanel: {
    maxHeight: '100%',
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
