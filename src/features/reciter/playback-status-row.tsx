import { useSelector } from '@xstate/react';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getCurrentCue,
  isAwaitingNextCard,
  type ReciterProgress,
} from '../../domain/reciter/reading';
import {
  getReciterStatus,
  type ReciterActor,
  type ReciterStatus,
} from '../../domain/reciter/reciter-machine';
import { useIsVolumeZero } from '../../hooks/use-is-muted';
import { SoundBars } from '../../ui/indicators/sound-bars';
import { useLayout } from '../../ui/layout/use-layout';
import { Notice } from '../../ui/surfaces/notice';
import { Text } from '../../ui/text/text';
import { spacing, textScaleLimits } from '../../ui/theme';

function getStatusKey(status: ReciterStatus, reading: ReciterProgress) {
  if (status === 'waiting') return 'play.waiting';
  if (status !== 'reading') return 'play.paused';
  if (isAwaitingNextCard(reading)) return 'play.nextSoon';
  return `play.cues.${getCurrentCue(reading).kind}` as const;
}

/** Says what is being read, or why nothing can be heard. */
export function PlaybackStatusRow({ actor }: { actor: ReciterActor }) {
  const { t } = useTranslation('reciter');
  const { isNarrowForText } = useLayout();
  const isVolumeZero = useIsVolumeZero();
  const status = useSelector(actor, getReciterStatus);
  const reading = useSelector(actor, ({ context }) => context);
  const seconds = reading.session.options.autoAdvanceSeconds;

  if (status === 'failed') {
    return <Notice isAlert title={t('play.failedTitle')} message={t('play.failedMessage')} />;
  }
  if (isVolumeZero) return <Notice isAlert icon={SpeakerSlashIcon} title={t('play.volumeZero')} />;
  return (
    <View style={styles.row}>
      <SoundBars isPlaying={status === 'reading' && reading.position.phase === 'started'} />
      <Text variant="bodyBold" style={styles.status}>
        {t(getStatusKey(status, reading))}
      </Text>
      {seconds > 0 && !isNarrowForText && (
        <Text variant="caption" maxScale={textScaleLimits.regular} color="textSecondary">
          {t('play.autoAdvance', { seconds })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  status: { flex: 1 },
});
