import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemAt } from '../../../domain/arrays';
import type { CardKind, Flip } from '../../../domain/monk-flip/game';
import { preventMidPhraseBreaks } from '../../../i18n/phrase-wrapping';
import { useLanguage } from '../../../i18n/use-language';
import { useLayout } from '../../../ui/layout/use-layout';
import { panelSurface } from '../../../ui/surfaces/panel';
import { PhraseText } from '../../../ui/text/phrase-text';
import { Text, TextSpan } from '../../../ui/text/text';
import { useTextScale } from '../../../ui/text/text-scale';
import { cardKindColors, colors, radii, spacing } from '../../../ui/theme';
import type { PlayerProfile } from '../player-profiles';
import { describeEffect } from './flip-text';

/** `minHeight` holds three lines, so that the deck stays in position from flip to flip. */
const SIZES = {
  short: { badgeSize: 44, textSize: 14, minHeight: 69 },
  regular: { badgeSize: 56, textSize: 16, minHeight: 100 },
  large: { badgeSize: 84, textSize: 21, minHeight: 132 },
};

function CardKindBadge({ cardKind, size }: { cardKind: CardKind; size: number }) {
  const { t } = useTranslation('monkFlip');
  const glyphs = t(`cardKinds.${cardKind}`, { lng: 'ja' });
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: cardKindColors[cardKind] },
      ]}
    >
      <View style={styles.badgeRing}>
        <Text variant="score" size={size / (glyphs.length + 1)} maxScale={1} color="onSecondary">
          {glyphs}
        </Text>
      </View>
    </View>
  );
}

function EffectText({ flip, name, size }: { flip: Flip; name: string; size: number }) {
  const { t } = useTranslation(['monkFlip', 'poem']);
  const language = useLanguage();
  const parts = describeEffect(flip, t);
  const [prefix, emphasis, suffix] = parts.map((part) => preventMidPhraseBreaks(part, language));
  return (
    <View accessible style={styles.texts}>
      <Text isUserText variant="bodyBold" size={size - 1} color="secondary">
        {name}
      </Text>
      <Text aria-label={parts.join('')} variant="bodyBold" size={size}>
        {prefix}
        {emphasis !== undefined && <TextSpan color="primary">{emphasis}</TextSpan>}
        {suffix}
      </Text>
    </View>
  );
}

interface EffectPanelProps {
  flip: Flip | null;
  profiles: PlayerProfile[];
  pile: ReactNode;
  /** A large panel has `pile` above it instead of inside it. */
  isLarge: boolean;
}

export const EffectPanel = memo(function EffectPanel({
  flip,
  profiles,
  pile,
  isLarge,
}: EffectPanelProps) {
  const { t } = useTranslation('monkFlip');
  const { isShort, isNarrowForText } = useLayout();
  const textScale = useTextScale();
  const phoneSizes = isShort ? SIZES.short : SIZES.regular;
  const { badgeSize, textSize, minHeight } = isLarge ? SIZES.large : phoneSizes;

  return (
    <>
      {isLarge && <View style={styles.largePile}>{pile}</View>}
      <View style={[styles.panel, { minHeight: minHeight * textScale }]}>
        {flip && !isNarrowForText && <CardKindBadge cardKind={flip.cardKind} size={badgeSize} />}
        {flip ? (
          <EffectText
            flip={flip}
            name={getItemAt(profiles, flip.playerIndex).name}
            size={textSize}
          />
        ) : (
          <PhraseText variant="bodyBold" size={textSize} align="center" style={styles.texts}>
            {t('play.instruction')}
          </PhraseText>
        )}
        {!isLarge && pile}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  panel: {
    ...panelSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  texts: { flex: 1 },
  largePile: { alignItems: 'center', marginBottom: spacing.md },
  badge: { padding: 3, borderRadius: radii.round },
  badgeRing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.onSecondary,
  },
});
