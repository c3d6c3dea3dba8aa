import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POEMS } from '../../../content/poems';
import type { Poem } from '../../../domain/poem';
import { getModernReading, getPhrases } from '../../../domain/poem-text/phrases';
import { romanizeSounds } from '../../../domain/poem-text/romanized-sounds';
import { findSameOpeningCards, splitAtDifference } from '../../../domain/similar-cards';
import type { SimilarCard } from '../../../domain/similar-cards';
import { useLanguage } from '../../../i18n/use-language';
import { Icon } from '../../../ui/controls/icon';
import { Touchable } from '../../../ui/controls/touchable';
import { DecidingText } from '../../../ui/poem/deciding-text';
import { Panel } from '../../../ui/surfaces/panel';
import { Text, TextSpan } from '../../../ui/text/text';
import { colors, spacing } from '../../../ui/theme';
import { DetailHeading } from './detail-heading';

const OPENING_FONT_SIZE = 17;

function romanizeDifferingSound({ poem, differenceIndex }: SimilarCard): string {
  return romanizeSounds(poem, differenceIndex, differenceIndex + 1);
}

function Opening({ card, name }: { card: SimilarCard; name: string }) {
  const { prefix, differingKana, suffix } = splitAtDifference(card);
  const isEnglish = useLanguage() === 'en';
  return (
    <View style={styles.opening}>
      <View style={styles.kanaLine}>
        <Text variant="poem" size={OPENING_FONT_SIZE}>
          {prefix}
        </Text>
        <DecidingText deciding={differingKana} rest={suffix} fontSize={OPENING_FONT_SIZE} />
      </View>
      {isEnglish && (
        <Text size={14} color="textSecondary">
          {romanizeSounds(card.poem, 0, card.differenceIndex)}
          <TextSpan color="primary">{romanizeDifferingSound(card)}</TextSpan>…
        </Text>
      )}
      <View style={styles.captionLine}>
        <Text variant="label" size={13} color="secondary">
          {name}
        </Text>
        {getPhrases(card.poem, 'kanji', 'lower').map((phrase) => (
          <Text key={phrase} variant="caption" color="textSecondary">
            {phrase}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface SameOpeningPanelProps {
  poem: Poem;
  onOpenPoem: (poemNumber: number) => void;
}

export const SameOpeningPanel = memo(function SameOpeningPanel({
  poem,
  onOpenPoem,
}: SameOpeningPanelProps) {
  const { t } = useTranslation(['poemDetail', 'poem']);
  const cards = findSameOpeningCards(poem, POEMS);
  const [closestCard] = cards;
  const isEnglish = useLanguage() === 'en';

  return (
    <Panel style={styles.panel}>
      <DetailHeading
        title={t('sameOpening.title')}
        note={t(closestCard ? 'sameOpening.hint' : 'sameOpening.empty')}
      />
      {closestCard && (
        <View accessible style={styles.row}>
          <Opening card={{ ...closestCard, poem }} name={t('thisPoem')} />
        </View>
      )}
      {cards.map((card) => (
        <Touchable
          key={card.poem.number}
          label={t('sameOpening.rowLabel', {
            poemNumber: card.poem.number,
            reading: isEnglish
              ? getPhrases(card.poem, 'romanized', 'upper').join(' ')
              : getModernReading(card.poem, 'upper'),
            kana: isEnglish ? romanizeDifferingSound(card) : splitAtDifference(card).differingKana,
          })}
          onPress={() => onOpenPoem(card.poem.number)}
          style={styles.row}
        >
          <Opening card={card} name={t('poem:number', { poemNumber: card.poem.number })} />
          <Icon glyph={CaretRightIcon} color="textSecondary" size={18} />
        </Touchable>
      ))}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  opening: { flex: 1, gap: 2 },
  captionLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  kanaLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 1 },
});
