import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import { isPlayerTake, type Take } from '../../../domain/karuta/takes';
import { getModernReading } from '../../../domain/poem-text/phrases';
import { useSettings } from '../../../hooks/use-settings';
import { useLanguage } from '../../../i18n/use-language';
import { TakingCard } from '../../../ui/cards/taking-card';
import { Touchable } from '../../../ui/controls/touchable';
import { Tag } from '../../../ui/indicators/tag';
import { useLayout } from '../../../ui/layout/use-layout';
import { DecidingText } from '../../../ui/poem/deciding-text';
import { openPoemDetail } from '../../../ui/screen/open-poem-detail';
import { ListPanel } from '../../../ui/surfaces/panel';
import { Text } from '../../../ui/text/text';
import { spacing } from '../../../ui/theme';
import { splitOpening } from '../reading-text';
import { describeTake } from '../score-format';
import { ScoreQuantity } from '../score-quantity';

const CARD_WIDTH = 36;

function TakeRow({ take, noVoicingMarks }: { take: Take; noVoicingMarks: boolean }) {
  const { t } = useTranslation('karuta');
  const { isNarrowForText } = useLayout();
  const isEnglish = useLanguage() === 'en';
  const poem = getPoem(take.poemNumber);
  const { deciding, rest, romanization } = splitOpening(poem, poem.decidingLength, 1);
  const outcome = isPlayerTake(take) ? (
    <ScoreQuantity value={take.responseTimeMs} unit="seconds" size={22} color="accentText" />
  ) : (
    <Tag label={describeTake(take, t)} tone={take.fault ? 'secondary' : 'neutral'} />
  );

  return (
    <Touchable
      label={`${getModernReading(poem, 'upper')}, ${describeTake(take, t)}`}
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
        {isNarrowForText && outcome}
      </View>
      {!isNarrowForText && outcome}
    </Touchable>
  );
}

/** Each row opens its poem. */
export function TakeList({ takes }: { takes: readonly Take[] }) {
  const [{ noVoicingMarks }] = useSettings();
  return (
    <ListPanel>
      {takes.map((take) => (
        <TakeRow key={take.poemNumber} take={take} noVoicingMarks={noVoicingMarks} />
      ))}
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
