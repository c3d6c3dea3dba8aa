import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import { getItemAt } from '../../../domain/arrays';
import { getModernReading } from '../../../domain/poem-text/phrases';
import { useServices } from '../../../services/services';
import { Mist } from '../../../ui/art/mist';
import { Button } from '../../../ui/controls/button';
import { DoubleTapGuard } from '../../../ui/controls/double-tap-guard';
import { IconButton } from '../../../ui/controls/icon-button';
import { useLayout } from '../../../ui/layout/use-layout';
import { Screen } from '../../../ui/screen/screen';
import { Notice } from '../../../ui/surfaces/notice';
import { useTextScale } from '../../../ui/text/text-scale';
import { useAnnouncement } from '../../../ui/text/use-announcement';
import { spacing } from '../../../ui/theme';
import { StepHeader, type StepStatus } from '../step-header';
import { useVerseAudio } from '../use-verse-audio';
import { LandscapeLearnPage, LearnPage } from './learn-page';

/** At text scale 1, a narrower footer has no room for the icons and labels of both buttons. */
const FULL_FOOTER_MIN_WIDTH = 375;

function getStepStatus(index: number, cardIndex: number): StepStatus {
  if (index === cardIndex) return 'current';
  return index < cardIndex ? 'completed' : 'upcoming';
}

interface LearnStepsProps {
  poemNumbers: number[];
  onStartLesson: () => void;
}

export function LearnSteps({ poemNumbers, onStartLesson }: LearnStepsProps) {
  const { t } = useTranslation('learn');
  const { haptics } = useServices();
  const { width, isLandscapePhone } = useLayout();
  const footerWidth = isLandscapePhone ? width / 2 : width;
  const hasFullFooter = footerWidth / useTextScale() >= FULL_FOOTER_MIN_WIDTH;
  const [{ cardIndex, isFlipped }, setFace] = useState({ cardIndex: 0, isFlipped: false });
  const poem = getPoem(getItemAt(poemNumbers, cardIndex));
  const verse = isFlipped ? 'lower' : 'upper';
  const audio = useVerseAudio([{ kind: verse, poemNumber: poem.number }]);
  useAnnouncement(getModernReading(poem, verse));

  function flipCard() {
    audio.stopVerse();
    haptics.playEffect('light');
    setFace({ cardIndex, isFlipped: !isFlipped });
  }

  function showCard(index: number) {
    audio.stopVerse();
    setFace({ cardIndex: index, isFlipped: false });
  }

  function getMainAction() {
    if (!isFlipped) {
      return {
        label: t('flip'),
        icon: hasFullFooter ? ArrowsClockwiseIcon : undefined,
        onPress: flipCard,
      };
    }
    if (cardIndex === poemNumbers.length - 1) {
      return { label: t('startLesson'), onPress: onStartLesson };
    }
    return {
      label: t('next'),
      trailingIcon: CaretRightIcon,
      onPress: () => showCard(cardIndex + 1),
    };
  }

  const pageProps = {
    poem,
    isFlipped,
    playback: audio.playback,
    onFlip: flipCard,
    onPrevious: cardIndex > 0 ? () => showCard(cardIndex - 1) : undefined,
  };
  const footer = (
    <>
      {audio.errorMessage !== null && <Notice isAlert message={audio.errorMessage} />}
      <View style={styles.actions}>
        {hasFullFooter ? (
          <Button
            {...audio.buttonProps}
            variant="secondary"
            isIconFilled
            style={styles.listenButton}
          />
        ) : (
          <IconButton {...audio.buttonProps} variant="outlined" size={54} isIconFilled />
        )}
        <DoubleTapGuard resetKey={`${cardIndex}-${verse}`} style={styles.mainAction}>
          <Button {...getMainAction()} />
        </DoubleTapGuard>
      </View>
    </>
  );

  return (
    <Screen
      contentWidth="full"
      backdrop={
        <>
          <Mist width={170} style={styles.leftMist} />
          <Mist width={170} style={styles.rightMist} />
        </>
      }
      header={
        <StepHeader
          statuses={poemNumbers.map((_, index) => getStepStatus(index, cardIndex))}
          stepIndex={cardIndex}
          label={t('step', { stepNumber: cardIndex + 1, stepCount: poemNumbers.length })}
        />
      }
      footer={isLandscapePhone ? undefined : footer}
    >
      {isLandscapePhone ? (
        <LandscapeLearnPage {...pageProps} footer={footer} />
      ) : (
        <LearnPage key={poem.number} {...pageProps} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  leftMist: { top: '17%', left: -70 },
  rightMist: { top: '44%', right: -70 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  listenButton: { minWidth: 114 },
  mainAction: { flex: 1 },
});
