import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Poem } from '../../domain/poem';
import { getModernReading } from '../../domain/poem-text/phrases';
import { splitOpening } from '../../domain/poem-text/reading-text';
import { useLanguage } from '../../i18n/use-language';
import { TakingCard } from '../cards/taking-card';
import { Icon } from '../controls/icon';
import { Touchable } from '../controls/touchable';
import { useLayout } from '../layout/use-layout';
import { DecidingText } from '../poem/deciding-text';
import { openPoemDetail } from '../screen/open-poem-detail';
import { Text } from '../text/text';
import { spacing } from '../theme';

const CARD_WIDTH = 36;

interface PoemResultRowProps {
  poem: Poem;
  noVoicingMarks: boolean;
  /** What a screen reader says after the poem. */
  outcomeLabel: string;
  /** The visible outcome. Without it, the row ends in a caret. */
  trailing?: ReactNode;
}

/** A row for a `ListPanel`, which opens its poem. */
export function PoemResultRow({
  poem,
  noVoicingMarks,
  outcomeLabel,
  trailing,
}: PoemResultRowProps) {
  const { isNarrowForText } = useLayout();
  const isEnglish = useLanguage() === 'en';
  const { deciding, rest, romanization } = splitOpening(poem, poem.decidingLength, 1);

  return (
    <Touchable
      label={`${isEnglish ? romanization : getModernReading(poem, 'upper')}, ${outcomeLabel}`}
      onPress={() => openPoemDetail(poem.number)}
      style={styles.row}
    >
      <TakingCard
        poem={poem}
        width={CARD_WIDTH}
        noVoicingMarks={noVoicingMarks}
        accessible={false}
      />
      <View style={styles.texts}>
        <DecidingText deciding={deciding} rest={rest} fontSize={17} />
        <Text variant="caption" color="textSecondary">
          {isEnglish ? romanization : poem.lower}
        </Text>
        {isNarrowForText && trailing}
      </View>
      {!isNarrowForText && trailing}
      {!trailing && <Icon glyph={CaretRightIcon} color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
