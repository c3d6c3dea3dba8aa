import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { resolveRules } from '../../../domain/karuta/rules';
import { useBestFlashcardTimeMs } from '../../../hooks/use-best-flashcard-time-ms';
import { useSelectedCardSet } from '../../../hooks/use-card-sets';
import { Decoration } from '../../../ui/art/decoration';
import { LinkRow } from '../../../ui/controls/list-row';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { ListPanel } from '../../../ui/surfaces/panel';
import { SectionHeader } from '../../../ui/text/section-header';
import { Text } from '../../../ui/text/text';
import { useTextScale } from '../../../ui/text/text-scale';
import { artTints, radii } from '../../../ui/theme';
import { getGamePath } from '../routes';
import { formatScoreWithUnit } from '../score-format';
import { ScoreQuantity } from '../score-quantity';
import { useGameOptions } from '../use-game-options';
import { useBestScore } from '../use-records';

const ICON_SIZES = { large: 68, regular: 54 };
/** At a text scale of 1. In a narrower column, the record replaces the summary below the title. */
const MIN_WIDTH_FOR_TRAILING_RECORD = 330;
const ACTIVITIES = {
  solo: { image: 'tile-solo', tint: artTints.green, unit: 'points' },
  drill: { image: 'tile-drill', tint: artTints.pink, unit: 'seconds' },
  flashcards: { image: 'tile-karuta', tint: artTints.blue, unit: 'seconds' },
} as const;

interface PracticeRowProps {
  activity: keyof typeof ACTIVITIES;
  bestScore: number | null;
  href: string;
}

function PracticeRow({ activity, bestScore, href }: PracticeRowProps) {
  const { t } = useTranslation('karuta');
  const { columnWidth } = useContentSize();
  const hasTrailingRecord = columnWidth / useTextScale() >= MIN_WIDTH_FOR_TRAILING_RECORD;
  const iconSize = ICON_SIZES[useLayout().isLargeWindow ? 'large' : 'regular'];
  const { image, tint, unit } = ACTIVITIES[activity];
  const title = t(`modes.${activity}`);
  const recordText =
    bestScore === null ? t('hub.noRecord') : formatScoreWithUnit(bestScore, unit, t);
  const record =
    bestScore === null ? (
      <Text variant="micro" color="textSecondary">
        {recordText}
      </Text>
    ) : (
      <ScoreQuantity value={bestScore} unit={unit} size={23} color="secondary" accessible={false} />
    );

  return (
    <LinkRow
      title={title}
      label={`${title}, ${recordText}`}
      subtitle={hasTrailingRecord ? t(`summaries.${activity}`) : recordText}
      leading={
        <View style={[styles.icon, { backgroundColor: tint }]}>
          <Decoration name={image} width={iconSize} />
        </View>
      }
      trailing={hasTrailingRecord && record}
      onPress={() => router.navigate(href)}
    />
  );
}

function GameRow({ mode, poemCount }: { mode: 'solo' | 'drill'; poemCount: number }) {
  const rules = resolveRules({ mode, opponent: null, ...useGameOptions() }, poemCount);
  return (
    <PracticeRow
      activity={mode}
      bestScore={useBestScore(rules)}
      href={getGamePath('setup', rules)}
    />
  );
}

function FlashcardsRow({ poemNumbers }: { poemNumbers: readonly number[] }) {
  const bestTimeMs = useBestFlashcardTimeMs(poemNumbers);
  return <PracticeRow activity="flashcards" bestScore={bestTimeMs} href="/flashcards" />;
}

/** Each record is the one that the next game, with the current options, would compete with. */
export function PracticeSection() {
  const { t } = useTranslation('karuta');
  const { availablePoemNumbers } = useSelectedCardSet('karuta');
  return (
    <>
      <SectionHeader title={t('hub.practice')} note={t('best')} />
      <ListPanel>
        <GameRow mode="solo" poemCount={availablePoemNumbers.length} />
        <GameRow mode="drill" poemCount={availablePoemNumbers.length} />
        <FlashcardsRow poemNumbers={availablePoemNumbers} />
      </ListPanel>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { borderRadius: radii.round },
});
