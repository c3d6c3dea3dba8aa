import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import { getItemAt } from '../../../domain/arrays';
import type { CalendarDate } from '../../../domain/calendar-date';
import type { LevelChange } from '../../../domain/lesson/level-changes';
import { getPhrases } from '../../../domain/poem-text/phrases';
import { getStudyStatus } from '../../../domain/study/progress';
import { formatDueDate } from '../../../i18n/due-date';
import { useLanguage } from '../../../i18n/use-language';
import { LevelDots } from '../../../ui/indicators/level-dots';
import { PoetAvatar } from '../../../ui/poem/poet-avatar';
import { Text } from '../../../ui/text/text';
import { useTextScale } from '../../../ui/text/text-scale';
import { spacing } from '../../../ui/theme';

/** At text scale 1. With less room, the level moves to a line of its own. */
const MIN_NAME_WIDTH = 104;
const DELTA_WIDTH = 24;
const DUE_DATE_WIDTHS = { ja: 50, en: 64 };

function getTrend(levelDelta: number) {
  if (levelDelta > 0) return { sign: '↑', color: 'success', messageKey: 'levelUp' } as const;
  if (levelDelta < 0) return { sign: '↓', color: 'secondary', messageKey: 'levelDown' } as const;
  return { sign: '±', color: 'textSecondary', messageKey: 'levelUnchanged' } as const;
}

export function LevelChangeRow({
  progress,
  levelDelta,
  today,
}: LevelChange & { today: CalendarDate }) {
  const { t } = useTranslation('lesson');
  const { t: tPoem } = useTranslation('poem');
  const language = useLanguage();
  const textScale = useTextScale();
  const { poemNumber, level } = progress;
  const poem = getPoem(poemNumber);
  const { sign, color, messageKey } = getTrend(levelDelta);
  const levelCount = Math.abs(levelDelta);
  const dueDate = formatDueDate(progress.dueDate, today, tPoem);
  const isNewlyMemorized = levelDelta > 0 && getStudyStatus(progress) === 'memorized';
  const changeLabel = t('results.levelChange', {
    poemNumber,
    phrase: getItemAt(getPhrases(poem, language === 'ja' ? 'modern' : 'romanized'), 0),
    level,
    change: t(`results.${messageKey}`, { levelCount }),
    dueDate,
  });
  const label = isNewlyMemorized ? `${t('results.memorized')} ${changeLabel}` : changeLabel;

  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <PoetAvatar poem={poem} size={42} />
      <View style={styles.details}>
        <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * textScale }]}>
          <Text variant="poem">{getPhrases(poem, 'kanji')[0]}</Text>
          {isNewlyMemorized ? (
            <Text variant="label" size={12} color="success">
              {t('results.memorized')}
            </Text>
          ) : (
            <Text variant="micro" color="textSecondary">
              {language === 'ja'
                ? `${tPoem('number', { poemNumber })} ${poem.author}`
                : getPhrases(poem, 'romanized')[0]}
            </Text>
          )}
        </View>
        <View aria-hidden style={styles.level}>
          <LevelDots level={level} />
          <Text
            variant="label"
            color={color}
            align="center"
            style={{ minWidth: DELTA_WIDTH * textScale }}
          >{`${sign}${levelCount}`}</Text>
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            style={{ minWidth: DUE_DATE_WIDTHS[language] * textScale }}
          >
            {dueDate}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 6 },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 1 },
  level: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
