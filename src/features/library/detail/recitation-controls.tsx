import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsVolumeZero } from '../../../hooks/use-is-muted';
import { Button } from '../../../ui/controls/button';
import { useLayout } from '../../../ui/layout/use-layout';
import { Notice } from '../../../ui/surfaces/notice';
import type { PoemRecitation } from './use-poem-recitation';

interface RecitationButtonProps {
  recitation: PoemRecitation;
  style: StyleProp<ViewStyle>;
}

export function RecitationButton({ recitation, style }: RecitationButtonProps) {
  const { t } = useTranslation('poemDetail');
  const playLabel = t(useLayout().isNarrowForText ? 'shortPlay' : 'play');
  return (
    <Button
      label={recitation.isPlaying ? t('stop') : playLabel}
      icon={recitation.isPlaying ? StopIcon : PlayIcon}
      isIconFilled
      onPress={recitation.togglePlayback}
      style={style}
    />
  );
}

/** Says why a requested recitation is silent. */
export function RecitationNotice({ recitation }: { recitation: PoemRecitation }) {
  const { t } = useTranslation('poemDetail');
  const isVolumeZero = useIsVolumeZero();
  if (recitation.needsVoice) {
    return <Notice isAlert icon={SpeakerSlashIcon} message={t('voiceDisabled')} />;
  }
  if (recitation.hasFailed) return <Notice isAlert message={t('playbackFailed')} />;
  if (!recitation.isPlaying || !isVolumeZero) return null;
  return <Notice isAlert icon={SpeakerSlashIcon} message={t('volumeZero')} />;
}
