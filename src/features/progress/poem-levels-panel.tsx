import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { chunkItems, createRange, getItemAt } from '../../domain/arrays';
import { ALL_POEM_NUMBERS, POEM_COUNT } from '../../domain/poem';
import { filterByStudyStatus, MAX_LEVEL, type ProgressByPoem } from '../../domain/study/progress';
import { Touchable } from '../../ui/controls/touchable';
import { openPoemDetail } from '../../ui/screen/open-poem-detail';
import { Panel } from '../../ui/surfaces/panel';
import { PhraseText } from '../../ui/text/phrase-text';
import { Quantity } from '../../ui/text/quantity';
import { Text } from '../../ui/text/text';
import { colors, levelColors, spacing, textScaleLimits, type ColorName } from '../../ui/theme';
import { PanelHeader } from './panel-header';
import { useGridMetrics, type GridMetrics } from './use-grid-metrics';

const COLUMN_COUNT = 10;
const CELL_MARGIN = 1.5;
const LEVELS = createRange(MAX_LEVEL + 1);
const LEGEND_LEVELS = [undefined, ...LEVELS];
const POEM_NUMBER_ROWS = chunkItems(ALL_POEM_NUMBERS, COLUMN_COUNT);

interface PoemCellProps {
  poemNumber: number;
  /** Undefined for a new poem. */
  level: number | undefined;
  label: string;
  metrics: GridMetrics;
}

function getNumberColor(level: number | undefined): ColorName {
  if (level === undefined) return 'textSecondary';
  return level === MAX_LEVEL ? 'onSecondary' : 'text';
}

/** Level 0 has the color of a new poem, so an outline tells them apart. */
function getLevelStyle(level: number | undefined) {
  return [{ backgroundColor: levelColors[level ?? 0] }, level === 0 && styles.outlined];
}

const PoemCell = memo(function PoemCell({ poemNumber, level, label, metrics }: PoemCellProps) {
  return (
    <Touchable
      label={label}
      hitSlop={CELL_MARGIN}
      onPress={() => openPoemDetail(poemNumber)}
      style={[styles.cell, getLevelStyle(level)]}
    >
      <Text
        variant="label"
        size={metrics.fontSize}
        maxScale={metrics.maxTextScale}
        color={getNumberColor(level)}
      >
        {poemNumber}
      </Text>
    </Touchable>
  );
});

function LevelLegend() {
  const { t } = useTranslation('poem');
  return (
    <View aria-hidden style={styles.legend}>
      <Text variant="micro" color="textSecondary" maxScale={textScaleLimits.regular}>
        {t('statuses.new')}
      </Text>
      <View style={styles.swatches}>
        {LEGEND_LEVELS.map((level, index) => (
          <View key={index} style={[styles.swatch, getLevelStyle(level)]} />
        ))}
      </View>
      <Text variant="micro" color="textSecondary" maxScale={textScaleLimits.regular}>
        {t('statuses.memorized')}
      </Text>
    </View>
  );
}

export const PoemLevelsPanel = memo(function PoemLevelsPanel({
  progressByPoem,
}: {
  progressByPoem: ProgressByPoem;
}) {
  const { t } = useTranslation(['progress', 'poem']);
  const metrics = useGridMetrics();
  const memorizedCount = filterByStudyStatus(ALL_POEM_NUMBERS, progressByPoem, 'memorized').length;
  const newLabel = t('poem:statuses.new');
  const levelLabels = LEVELS.map((level) => t('poem:level', { level }));

  function renderCell(poemNumber: number) {
    const level = progressByPoem.get(poemNumber)?.level;
    const status = level === undefined ? newLabel : getItemAt(levelLabels, level);
    const label = `${t('poem:number', { poemNumber })}, ${status}`;
    return (
      <PoemCell
        key={poemNumber}
        poemNumber={poemNumber}
        level={level}
        label={label}
        metrics={metrics}
      />
    );
  }

  return (
    <Panel style={styles.panel}>
      <PanelHeader
        label={t('poems.label')}
        value={
          <Quantity
            value={memorizedCount}
            unit={t('poems.total', { poemCount: POEM_COUNT })}
            size={24}
          />
        }
        trailing={<LevelLegend />}
      />
      <View style={styles.grid}>
        {POEM_NUMBER_ROWS.map((poemNumbers, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {poemNumbers.map(renderCell)}
          </View>
        ))}
      </View>
      {progressByPoem.size === 0 && (
        <PhraseText variant="caption" color="textSecondary" align="center">
          {t('poems.hint')}
        </PhraseText>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  grid: { flexGrow: 1, margin: -CELL_MARGIN },
  row: { flexGrow: 1, flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: 21,
    alignItems: 'center',
    justifyContent: 'center',
    margin: CELL_MARGIN,
    borderRadius: 5,
  },
  outlined: { borderWidth: 1, borderColor: colors.success },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xxs,
  },
  swatches: { flexDirection: 'row', gap: 2 },
  swatch: { width: 7, height: 11, borderRadius: 2 },
});
