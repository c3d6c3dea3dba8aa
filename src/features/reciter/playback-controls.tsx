import { useSelector } from '@xstate/react';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { SkipBackIcon } from 'phosphor-react-native/src/icons/SkipBack';
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isLastCard } from '../../domain/reciter/reading';
import { getReciterStatus, type ReciterActor } from '../../domain/reciter/reciter-machine';
import { IconButton } from '../../ui/controls/icon-button';
import { useLayout } from '../../ui/layout/use-layout';
import { spacing } from '../../ui/theme';
import { FlatButton, RoundButton } from './control-buttons';
import { openReadList } from './navigation';
import { PlaybackStatusRow } from './playback-status-row';

const PLAY_BUTTON_LABEL_KEYS = {
  reading: 'play.pause',
  paused: 'play.resume',
  waiting: 'play.readNext',
  failed: 'common:retry',
} as const;

function PlayButton({ actor }: { actor: ReciterActor }) {
  const { t } = useTranslation(['reciter', 'common']);
  const { isShort } = useLayout();
  const status = useSelector(actor, getReciterStatus);
  if (status === 'finished') return null;
  const isReading = status === 'reading';
  return (
    <IconButton
      variant="primary"
      size={isShort ? 68 : 88}
      icon={isReading ? PauseIcon : PlayIcon}
      isIconFilled
      label={t(PLAY_BUTTON_LABEL_KEYS[status])}
      onPress={() => actor.send({ type: isReading ? 'pause' : 'play' })}
    />
  );
}

export function PlaybackControls({ actor }: { actor: ReciterActor }) {
  const { t } = useTranslation(['reciter', 'poem']);
  const { isShort } = useLayout();
  const canGoBack = useSelector(actor, (snapshot) => snapshot.can({ type: 'previous' }));
  const canGoForward = useSelector(actor, (snapshot) => snapshot.can({ type: 'next' }));
  const isLast = useSelector(actor, ({ context }) => isLastCard(context));
  const readCount = useSelector(actor, ({ context }) => context.session.readCount);

  // A pause on losing focus would store the session after the list has mounted, and render it twice.
  function pauseAndOpenReadList() {
    actor.send({ type: 'pause' });
    openReadList();
  }

  return (
    <View style={isShort ? styles.shortControls : styles.controls}>
      <PlaybackStatusRow actor={actor} />
      <View style={styles.mainRow}>
        <RoundButton
          icon={ArrowCounterClockwiseIcon}
          label={t('play.repeat')}
          onPress={() => actor.send({ type: 'repeat' })}
        />
        <PlayButton actor={actor} />
        <RoundButton
          icon={SkipForwardIcon}
          label={t(isLast ? 'play.finish' : 'play.next')}
          isDisabled={!canGoForward}
          onPress={() => actor.send({ type: 'next' })}
        />
      </View>
      <View style={styles.secondRow}>
        <FlatButton
          icon={SkipBackIcon}
          label={t('play.previous')}
          isDisabled={!canGoBack}
          onPress={() => actor.send({ type: 'previous' })}
        />
        <FlatButton
          icon={ListNumbersIcon}
          label={t('readList.title')}
          detail={t('poem:cardCount', { count: readCount })}
          onPress={pauseAndOpenReadList}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, padding: spacing.md },
  shortControls: { gap: spacing.xs, padding: spacing.sm },
  mainRow: { flexDirection: 'row', alignItems: 'center' },
  secondRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
