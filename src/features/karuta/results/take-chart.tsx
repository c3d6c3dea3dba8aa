import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  calculateAverageResponseMs,
  isPlayerTake,
  sortSlowestTakes,
  type Take,
} from '../../../domain/karuta/takes';
import { Icon } from '../../../ui/controls/icon';
import { useLayout } from '../../../ui/layout/use-layout';
import { Panel } from '../../../ui/surfaces/panel';
import { Quantity } from '../../../ui/text/quantity';
import { Text } from '../../../ui/text/text';
import { colors, spacing } from '../../../ui/theme';
import { describeTake, formatScore } from '../score-format';

const PLOT_HEIGHTS = { compact: 72, wide: 140 };
const AXIS_STEP_MS = 2000;
const AXIS_FRACTIONS = [0, 0.5, 1];
const AXIS_WIDTH = 32;
const SLOW_TAKE_COUNT = 3;
const MIN_BAR_HEIGHT = 3;
/** Leaves room for the value above the tallest bar. */
const MAX_BAR_FRACTION = 0.8;
const LEGEND_SYMBOL_SIZE = 10;
const SYMBOL_KINDS = ['take', 'slow', 'fault', 'opponent'] as const;

type SymbolKind = (typeof SYMBOL_KINDS)[number];

function ChartSymbol({ kind, barHeight }: { kind: SymbolKind; barHeight: number }) {
  if (kind === 'fault') return <Icon glyph={XIcon} color="secondary" size={12} />;
  if (kind === 'opponent') return <View style={styles.diamond} />;
  const backgroundColor = kind === 'slow' ? colors.accentStrong : colors.success;
  return <View style={[styles.bar, { height: barHeight, backgroundColor }]} />;
}

export function TakeChart({ takes }: { takes: readonly Take[] }) {
  const { t } = useTranslation('karuta');
  const plotHeight = PLOT_HEIGHTS[useLayout().isWide ? 'wide' : 'compact'];
  const averageMs = calculateAverageResponseMs(takes);
  const sortedTakes = sortSlowestTakes(takes);
  const slowTakes = sortedTakes
    .slice(0, SLOW_TAKE_COUNT)
    .filter((take) => take.responseTimeMs > (averageMs ?? 0));
  const slowestMs = sortedTakes[0]?.responseTimeMs ?? 0;
  const axisMs = AXIS_STEP_MS * (Math.floor(slowestMs / MAX_BAR_FRACTION / AXIS_STEP_MS) + 1);

  function getSymbolKind(take: Take): SymbolKind {
    if (!isPlayerTake(take)) return take.fault ? 'fault' : 'opponent';
    return slowTakes.includes(take) ? 'slow' : 'take';
  }

  /** The values of two adjacent bars would overlap, so only the slower one has its value. */
  function hasValueLabel(take: Take, index: number): boolean {
    const slowerTakes = slowTakes.slice(0, slowTakes.indexOf(take));
    return (
      slowTakes.includes(take) &&
      slowerTakes.every((other) => Math.abs(takes.indexOf(other) - index) > 1)
    );
  }

  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <Text role="heading" variant="label" color="accentText">
          {t('results.chart')}
        </Text>
        <Quantity
          prefix={t('average')}
          value={formatScore(averageMs, 'seconds')}
          unit={t('units.seconds')}
          size={24}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={takes.map((take) => describeTake(take, t)).join(', ')}
        style={[styles.plot, { height: plotHeight }]}
      >
        {AXIS_FRACTIONS.map((fraction) => (
          <View key={fraction} style={[styles.gridLine, { bottom: fraction * plotHeight }]}>
            <Text variant="micro" maxScale={1} color="textSecondary" style={styles.axisLabel}>
              {t('quantity', { value: (fraction * axisMs) / 1000, unit: t('units.seconds') })}
            </Text>
          </View>
        ))}
        {takes.map((take, index) => (
          <View key={index} style={styles.column}>
            {hasValueLabel(take, index) && (
              <Text
                variant="label"
                size={11}
                maxScale={1}
                color="accentText"
                align="center"
                style={styles.valueLabel}
              >
                {formatScore(take.responseTimeMs, 'seconds')}
              </Text>
            )}
            <ChartSymbol
              kind={getSymbolKind(take)}
              barHeight={Math.max(MIN_BAR_HEIGHT, (plotHeight * take.responseTimeMs) / axisMs)}
            />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {SYMBOL_KINDS.filter((kind) => takes.map(getSymbolKind).includes(kind)).map((kind) => (
          <View key={kind} style={styles.legendItem}>
            <View style={styles.legendSymbol}>
              <ChartSymbol kind={kind} barHeight={LEGEND_SYMBOL_SIZE} />
            </View>
            <Text variant="micro" color="textSecondary">
              {t(`results.legend.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingVertical: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: spacing.xxs,
    paddingLeft: AXIS_WIDTH,
  },
  gridLine: {
    position: 'absolute',
    left: AXIS_WIDTH,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  axisLabel: { position: 'absolute', top: -9, left: -AXIS_WIDTH, height: 18 },
  column: { flex: 1, alignItems: 'center' },
  valueLabel: { width: 40 },
  bar: { width: '75%', maxWidth: 20, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  diamond: {
    width: 6,
    height: 6,
    marginVertical: 3,
    backgroundColor: colors.borderStrong,
    transform: [{ rotate: '45deg' }],
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  legendSymbol: { width: 14, alignItems: 'center' },
});
