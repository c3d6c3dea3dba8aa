import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Decoration } from '../../../ui/art/decoration';
import { TatamiEdge, TatamiFloor } from '../../../ui/art/tatami';
import { Waves } from '../../../ui/art/waves';
import { DeferredContent } from '../../../ui/layout/deferred-content';
import { Header } from '../../../ui/screen/header';
import { colors, spacing } from '../../../ui/theme';
import { PANEL_GAP, type FieldLayout } from './board-layout';
import { Field } from './field';
import { GameCardCounter, GameProgressBar } from './game-progress';
import { GameFeedbackButton, GamePauseButton } from './header-buttons';

interface CompactBoardProps {
  /** Replaces the card counter and the progress bar. */
  title?: string;
  skyHeight: number;
  /** The content of the indigo area, which the mat clips. */
  sky: ReactNode;
  /** Absolutely positioned from the top of the sky, in front of the mat. */
  foreground?: ReactNode;
  field: FieldLayout;
  /** The panels on the mat, above the field. */
  children: ReactNode;
}

/** The frame that the three modes share on a phone. */
export function CompactBoard({
  title,
  skyHeight,
  sky,
  foreground,
  field,
  children,
}: CompactBoardProps) {
  const insets = useSafeAreaInsets();
  const showsProgress = title === undefined;
  return (
    <>
      <Header
        title={title}
        center={showsProgress && <GameCardCounter />}
        leading={<GamePauseButton />}
        trailing={<GameFeedbackButton />}
      />
      <View style={styles.scene}>
        <View style={[styles.sky, { height: skyHeight }]}>
          <Waves />
          <DeferredContent>
            <Decoration name="gold-flecks" width={180} style={styles.leftFlecks} />
            <Decoration name="gold-flecks" width={200} style={styles.rightFlecks} />
          </DeferredContent>
          {showsProgress && <GameProgressBar />}
          {sky}
        </View>
        <TatamiEdge />
        {foreground}
      </View>
      <TatamiFloor style={styles.mat}>
        <View style={styles.panels}>{children}</View>
        <Field layout={field} />
      </TatamiFloor>
      <TatamiEdge />
      <View style={[styles.bottomInset, { height: insets.bottom }]} />
    </>
  );
}

const styles = StyleSheet.create({
  scene: { zIndex: 1 },
  sky: { overflow: 'hidden' },
  leftFlecks: { position: 'absolute', bottom: 0, left: -40 },
  rightFlecks: { position: 'absolute', top: -130, right: -30 },
  mat: { flex: 1, justifyContent: 'flex-end' },
  panels: { gap: PANEL_GAP, paddingHorizontal: spacing.md },
  bottomInset: { backgroundColor: colors.background },
});
