import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POEMS } from '../../../content/poems';
import type { Poem } from '../../../domain/poem';
import { getModernReading } from '../../../domain/poem-text/phrases';
import { romanizeSounds } from '../../../domain/poem-text/romanized-sounds';
import { getTakingCardText } from '../../../domain/poem-text/taking-card-text';
import { findSimilarTakingCards, type SimilarCard } from '../../../domain/similar-cards';
import { useSettings } from '../../../hooks/use-settings';
import { useLanguage } from '../../../i18n/use-language';
import { TakingCard } from '../../../ui/cards/taking-card';
import { Touchable } from '../../../ui/controls/touchable';
import { Panel } from '../../../ui/surfaces/panel';
import { Text } from '../../../ui/text/text';
import { spacing, textScaleLimits } from '../../../ui/theme';
import { DetailHeading } from './detail-heading';

const CARD_WIDTH = 100;

interface MarkedCardProps {
  card: SimilarCard;
  name: string;
  noVoicingMarks: boolean;
}

function MarkedCard({ card, name, noVoicingMarks }: MarkedCardProps) {
  const isEnglish = useLanguage() === 'en';
  return (
    <>
      <TakingCard
        poem={card.poem}
        width={CARD_WIDTH}
        noVoicingMarks={noVoicingMarks}
        ringedKanaIndex={card.differenceIndex}
        accessible={false}
      />
      <Text variant="label" size={13} color="secondary" align="center" style={styles.name}>
        {name}
      </Text>
      <Text variant="micro" color="textSecondary" align="center" maxScale={textScaleLimits.regular}>
        {card.poem.decidingUpper}
        {isEnglish && `\n${romanizeSounds(card.poem, 0, card.poem.decidingLength)}`}
      </Text>
    </>
  );
}

interface SimilarTakingCardsPanelProps {
  poem: Poem;
  onOpenPoem: (poemNumber: number) => void;
}

export const SimilarTakingCardsPanel = memo(function SimilarTakingCardsPanel({
  poem,
  onOpenPoem,
}: SimilarTakingCardsPanelProps) {
  const { t } = useTranslation(['poemDetail', 'poem']);
  const [{ noVoicingMarks }] = useSettings();
  const cards = findSimilarTakingCards(poem, POEMS, noVoicingMarks);
  const [closestCard] = cards;

  return (
    <Panel>
      <DetailHeading
        title={t('similarTakingCards.title')}
        note={t(closestCard ? 'similarTakingCards.hint' : 'similarTakingCards.empty')}
      />
      {closestCard && (
        <View style={styles.grid}>
          <View accessible aria-label={t('thisPoem')} role="group" style={styles.cell}>
            <MarkedCard
              card={{ ...closestCard, poem }}
              name={t('thisPoem')}
              noVoicingMarks={noVoicingMarks}
            />
          </View>
          {cards.map((card) => (
            <Touchable
              key={card.poem.number}
              label={t('similarTakingCards.cardLabel', {
                poemNumber: card.poem.number,
                reading: getModernReading(card.poem, 'lower'),
                kana: getTakingCardText(card.poem, noVoicingMarks).charAt(card.differenceIndex),
              })}
              onPress={() => onOpenPoem(card.poem.number)}
              style={styles.cell}
            >
              <MarkedCard
                card={card}
                name={t('poem:number', { poemNumber: card.poem.number })}
                noVoicingMarks={noVoicingMarks}
              />
            </Touchable>
          ))}
        </View>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { width: CARD_WIDTH },
  name: { marginTop: 6 },
});
