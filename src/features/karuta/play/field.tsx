import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createRange } from '../../../domain/arrays';
import { useSettings } from '../../../hooks/use-settings';
import { Text } from '../../../ui/text/text';
import { TextScaleLimit } from '../../../ui/text/text-scale-limit';
import { textScaleLimits } from '../../../ui/theme';
import { FIELD_PADDING, type FieldLayout } from './board-layout';
import { FieldSlot } from './field-slot';
import { useGameRules, useScoredOutcome } from './game-actor';
import { useSilenceCause } from './use-silence-cause';

/** The label of a narrower card at the edge of the field would leave the screen if centered. */
const MAX_LABEL_WIDTH = 140;
/** Labels shrink with a narrower card, so that those of two adjacent cards stay readable. */
const FULL_LABEL_CARD_WIDTH = 96;
const MIN_LABEL_SCALE = 0.86;

/** It shares the space above the cards with the label of a marked card. */
function SilenceNote() {
  const { t } = useTranslation('karuta');
  const cause = useSilenceCause();
  const outcome = useScoredOutcome();
  if (cause === null || outcome !== null) return null;
  return (
    <Text
      variant="label"
      size={12}
      maxScale={textScaleLimits.tight}
      align="center"
      style={styles.note}
    >
      {t(`play.${cause}`)}
    </Text>
  );
}

function getLabelAlignment(columnIndex: number, { columnCount, cardWidth }: FieldLayout) {
  if (columnCount === 1 || cardWidth >= MAX_LABEL_WIDTH) return 'center';
  if (columnIndex === 0) return 'start';
  return columnIndex === columnCount - 1 ? 'end' : 'center';
}

export function Field({ layout }: { layout: FieldLayout }) {
  const { t } = useTranslation('karuta');
  const rules = useGameRules();
  const [{ noVoicingMarks }] = useSettings();
  const { width, columnGap, rowGap, columnCount, cardWidth } = layout;
  const maxLabelScale = Math.max(MIN_LABEL_SCALE, cardWidth / FULL_LABEL_CARD_WIDTH);

  return (
    <View style={styles.field}>
      <SilenceNote />
      <View
        role="group"
        aria-label={t('play.field')}
        style={[styles.slots, { width, columnGap, rowGap }]}
      >
        <TextScaleLimit maxScale={maxLabelScale}>
          {createRange(rules.fieldSize).map((slotIndex) => (
            <FieldSlot
              key={slotIndex}
              slotIndex={slotIndex}
              rules={rules}
              width={cardWidth}
              noVoicingMarks={noVoicingMarks}
              labelAlignment={getLabelAlignment(slotIndex % columnCount, layout)}
            />
          ))}
        </TextScaleLimit>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    paddingTop: FIELD_PADDING.top,
    paddingBottom: FIELD_PADDING.bottom,
  },
  slots: { flexDirection: 'row', flexWrap: 'wrap' },
  note: { position: 'absolute', top: 5, left: 0, right: 0 },
});
