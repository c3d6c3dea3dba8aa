import { useSelector } from '@xstate/react';
import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getReciterStatus, type ReciterActor } from '../../domain/reciter/reciter-machine';
import { ScreenAwake } from '../../hooks/use-screen-awake';
import { Character } from '../../ui/art/character';
import { Waves } from '../../ui/art/waves';
import { useLayout } from '../../ui/layout/use-layout';
import { useSideInsetStyles } from '../../ui/layout/use-side-inset-styles';
import { Screen } from '../../ui/screen/screen';
import { colors, radii, spacing } from '../../ui/theme';
import { Moon } from './moon';
import { NightSky } from './night-sky';
import { OptionsSheet } from './options-sheet';
import { PlaybackControls } from './playback-controls';
import { ReadingHeader } from './reading-header';
import { RecitedPoem } from './recited-poem';

function CompactLayout({ actor }: { actor: ReciterActor }) {
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.grow}>
      <View style={styles.compactPoem}>
        <Waves />
        <RecitedPoem actor={actor} />
      </View>
      <View style={[styles.compactPanel, { paddingBottom }]}>
        <PlaybackControls actor={actor} />
      </View>
    </ScrollView>
  );
}

function WideLayout({ actor }: { actor: ReciterActor }) {
  const paddingBottom = useSafeAreaInsets().bottom;
  const { margins, padding } = useSideInsetStyles();
  const { isShort } = useLayout();
  return (
    <View style={[styles.halves, margins, padding, { paddingBottom }]}>
      <Waves />
      <ScrollView
        bounces={false}
        style={styles.half}
        contentContainerStyle={[styles.grow, !isShort && styles.widePoem]}
      >
        <RecitedPoem actor={actor} />
      </ScrollView>
      <ScrollView bounces={false} style={styles.half} contentContainerStyle={styles.wideControls}>
        {!isShort && (
          <View style={styles.wideArt}>
            <Moon size={132} style={styles.wideMoon} />
            <Character name="rabbit-reading" height={150} />
          </View>
        )}
        <View style={styles.widePanel}>
          <PlaybackControls actor={actor} />
        </View>
      </ScrollView>
    </View>
  );
}

function ReadingWakeLock({ actor }: { actor: ReciterActor }) {
  const status = useSelector(actor, getReciterStatus);
  return (status === 'reading' || status === 'waiting') && <ScreenAwake />;
}

export const ReadingView = memo(function ReadingView({ actor }: { actor: ReciterActor }) {
  const { isWide } = useLayout();
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);

  function openOptions() {
    actor.send({ type: 'pause' });
    setIsOptionsSheetOpen(true);
  }

  return (
    <Screen
      tone="night"
      contentWidth="full"
      coversBottomInset
      backdrop={<NightSky />}
      header={<ReadingHeader actor={actor} onOpenOptions={openOptions} />}
    >
      <ReadingWakeLock actor={actor} />
      {isWide ? <WideLayout actor={actor} /> : <CompactLayout actor={actor} />}
      {isOptionsSheetOpen && (
        <OptionsSheet actor={actor} onClose={() => setIsOptionsSheetOpen(false)} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  // The waves continue behind the rounded corners of the panel.
  compactPoem: { flexGrow: 1, marginBottom: -radii.sheet, paddingBottom: radii.sheet },
  compactPanel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  halves: { flex: 1, flexDirection: 'row' },
  half: { flex: 1 },
  widePoem: { paddingLeft: spacing.sm, paddingBottom: spacing.xs },
  wideControls: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  wideArt: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxl },
  wideMoon: { marginBottom: 72 },
  widePanel: {
    width: '100%',
    maxWidth: 460,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
