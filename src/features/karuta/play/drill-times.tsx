import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import { calculateAverageResponseMs, isPlayerTake, type Take } from '../../../domain/karuta/takes';
import { DECIDING_BOX_STYLE } from '../../../ui/poem/deciding-box-style';
import { Panel } from '../../../ui/surfaces/panel';
import { Text } from '../../../ui/text/text';
import { colors, spacing, textScaleLimits } from '../../../ui/theme';
import { describeTake } from '../score-format';
import { useTakes } from './game-actor';

/** The heading, the label of the average line and the padding of the panel. */
const HEADING_HEIGHT = 56;
const MIN_ROW_HEIGHT = 34;
const MIN_AXIS_MS = 3000;
const COLUMN_WIDTHS = { number: 22, syllables: 102, time: 72 };
const AVERAGE_LABEL_WIDTH = 64;

interface TimeRowProps {
  take: Take;
  takeNumber: number;
  isNewest: boolean;
  averageMs: number;
  axisMs: number;
  height: number;
}

function TimeRow({ take, takeNumber, isNewest, averageMs, axisMs, height }: TimeRowProps) {
  const { t } = useTranslation('karuta');
  const backgroundColor = take.responseTimeMs > averageMs ? colors.accentStrong : colors.success;
  return (
    <View accessible style={[styles.row, { height }]}>
      <Text variant="micro" maxScale={1} color="textSecondary" style={styles.number}>
        {takeNumber}
      </Text>
      <View style={styles.syllablesColumn}>
        <Text
          variant={isNewest ? 'heading' : 'poem'}
          size={15}
          maxScale={1}
          color={isNewest ? 'primary' : 'text'}
          style={isNewest ? styles.boxedSyllables : styles.syllables}
        >
          {getPoem(take.poemNumber).decidingUpper}
        </Text>
      </View>
      <View style={styles.track}>
        {isPlayerTake(take) && (
          <View
            style={[
              styles.bar,
              { width: `${(100 * take.responseTimeMs) / axisMs}%`, backgroundColor },
            ]}
          />
        )}
      </View>
      <Text
        variant={take.fault ? 'label' : 'heading'}
        maxScale={1}
        color={take.fault ? 'secondary' : 'text'}
        align="right"
        style={styles.time}
      >
        {describeTake(take, t)}
      </Text>
    </View>
  );
}

function AverageLine({ fraction }: { fraction: number }) {
  const { t } = useTranslation('karuta');
  return (
    <View aria-hidden style={styles.plot}>
      <View testID="average-line" style={[styles.average, { left: `${100 * fraction}%` }]}>
        <Text variant="micro" maxScale={1} color="textSecondary">
          {t('average')}
        </Text>
        <View style={styles.averageLine} />
      </View>
    </View>
  );
}

/** The latest takes that fit in `height`, newest first. A gold bar is slower than the average. */
export function DrillTimes({ height }: { height: number }) {
  const { t } = useTranslation('karuta');
  const takes = useTakes();
  const rowCount = Math.floor((height - HEADING_HEIGHT) / MIN_ROW_HEIGHT);
  const shownTakes = takes.slice(-rowCount).reverse();
  const averageMs = calculateAverageResponseMs(takes);
  const axisMs = Math.max(
    MIN_AXIS_MS,
    averageMs ?? 0,
    ...shownTakes.map((take) => take.responseTimeMs),
  );

  return (
    <Panel style={[styles.panel, { height }]}>
      <Text
        variant="label"
        maxScale={textScaleLimits.tight}
        color="accentText"
        style={styles.heading}
      >
        {t('results.chart')}
      </Text>
      {shownTakes.map((take, index) => (
        <TimeRow
          key={take.poemNumber}
          take={take}
          takeNumber={takes.length - index}
          isNewest={index === 0}
          averageMs={averageMs ?? 0}
          axisMs={axisMs}
          height={(height - HEADING_HEIGHT) / rowCount}
        />
      ))}
      {averageMs !== null && <AverageLine fraction={averageMs / axisMs} />}
      {takes.length === 0 && (
        <View style={styles.hint}>
          <Text variant="caption" color="textSecondary" align="center">
            {t('play.noTimes')}
          </Text>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: 10, paddingBottom: spacing.xs },
  heading: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  number: { width: COLUMN_WIDTHS.number },
  syllablesColumn: { width: COLUMN_WIDTHS.syllables, alignItems: 'flex-start' },
  syllables: { paddingHorizontal: 4 },
  boxedSyllables: { ...DECIDING_BOX_STYLE, paddingHorizontal: 3 },
  track: { flex: 1 },
  bar: { minWidth: 4, height: 12, borderRadius: 4 },
  time: { minWidth: COLUMN_WIDTHS.time },
  plot: {
    position: 'absolute',
    top: 30,
    bottom: spacing.sm,
    left: spacing.md + COLUMN_WIDTHS.number + COLUMN_WIDTHS.syllables,
    right: spacing.md + COLUMN_WIDTHS.time,
  },
  average: {
    height: '100%',
    width: AVERAGE_LABEL_WIDTH,
    marginLeft: -AVERAGE_LABEL_WIDTH / 2,
    alignItems: 'center',
  },
  averageLine: { flex: 1, width: 1, backgroundColor: colors.borderStrong },
  hint: { flex: 1, justifyContent: 'center' },
});
