import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsVolumeZero } from '../../../hooks/use-is-muted';
import { Button } from '../../../ui/controls/button';
import { useLayout } from '../../../ui/layout/use-layout';
import { Notice } from '../../../ui/surfaces/notice';
import { TextScaleLimit } from '../../../ui/text/text-scale-limit';
import { textScaleLimits } from '../../../ui/theme';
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

function getSilenceCause(recitation: PoemRecitation, isVolumeZero: boolean) {
  if (recitation.needsVoice) return 'voiceDisabled';
  if (recitation.hasFailed) return 'playbackFailed';
  return recitation.isPlaying && isVolumeZero ? 'volumeZero' : null;
}

/** Says why a requested recitation is silent. */
export function RecitationNotice({ recitation }: { recitation: PoemRecitation }) {
  const { t } = useTranslation('poemDetail');
  const cause = getSilenceCause(recitation, useIsVolumeZero());
  if (cause === null) return null;

  const icon = cause === 'playbackFailed' ? undefined : SpeakerSlashIcon;
  return (
    <TextScaleLimit maxScale={textScaleLimits.regular}>
      <Notice isAlert icon={icon} message={t(cause)} />
    </TextScaleLimit>
  );
}
