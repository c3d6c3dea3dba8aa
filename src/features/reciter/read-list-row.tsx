import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoemText } from '../../content/poems';
import { PREFACE_POEM_NUMBER } from '../../domain/poem';
import { getAuthorName } from '../../domain/poem-text/author-name';
import type { ReciterCard } from '../../domain/reciter/session';
import { preventMidPhraseBreaks } from '../../i18n/phrase-wrapping';
import { useLanguage } from '../../i18n/use-language';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Tag } from '../../ui/indicators/tag';
import { PoemLines } from '../../ui/poem/poem-lines';
import { Romanization } from '../../ui/poem/romanization';
import { openPoemDetail } from '../../ui/screen/open-poem-detail';
import { Notice } from '../../ui/surfaces/notice';
import { Panel } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';
import { colors, spacing } from '../../ui/theme';

interface ReadListRowProps extends ReciterCard {
  isCurrent: boolean;
  hasFailed: boolean;
  onPlay: (poemNumber: number) => void;
  /** Null unless this poem is playing. */
  onStop: (() => void) | null;
}

export const ReadListRow = memo(function ReadListRow({
  poemNumber,
  cardIndex,
  isCurrent,
  hasFailed,
  onPlay,
  onStop,
}: ReadListRowProps) {
  const { t } = useTranslation(['reciter', 'poem']);
  const language = useLanguage();
  const isPlaying = onStop !== null;
  const poem = getPoemText(poemNumber);
  const isPreface = poemNumber === PREFACE_POEM_NUMBER;
  const name = isPreface ? t('preface') : t('readList.cardNumber', { cardNumber: cardIndex + 1 });

  return (
    <Panel style={[styles.panel, isCurrent && styles.currentPanel]}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <Tag label={name} tone={isCurrent ? 'accent' : 'neutral'} />
          <Text variant="label" color="textSecondary">
            {isPreface
              ? preventMidPhraseBreaks(t('readList.notCounted'), language)
              : t('poem:number', { poemNumber })}
          </Text>
          {!isPreface && (
            <Text variant="label" color="textSecondary" style={styles.author}>
              {getAuthorName(poem, language)}
            </Text>
          )}
          {isCurrent && <Tag label={t('readList.current')} tone="accent" />}
        </View>
        <IconButton
          icon={isPlaying ? StopIcon : SpeakerHighIcon}
          isIconFilled={isPlaying}
          label={t(isPlaying ? 'readList.stop' : 'readList.listen', { name })}
          onPress={onStop ?? (() => onPlay(poemNumber))}
        />
      </View>
      {hasFailed && (
        <Notice isAlert title={t('play.failedTitle')} message={t('readList.failedMessage')} />
      )}
      <Touchable
        label={poem.modernReading}
        accessibilityLanguage="ja-JP"
        disabled={isPreface}
        onPress={() => openPoemDetail(poemNumber)}
      >
        <PoemLines poem={poem} accessible={false} />
      </Touchable>
      <Romanization poem={poem} verse="both" />
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: 2, paddingTop: spacing.xxs, paddingBottom: spacing.sm },
  currentPanel: { borderColor: colors.secondary, backgroundColor: colors.secondaryMuted },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: 2,
    paddingVertical: spacing.xxs,
  },
  author: { flexShrink: 1 },
});
