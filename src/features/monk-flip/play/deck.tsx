import { HandTapIcon } from 'phosphor-react-native/src/icons/HandTap';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { createRange } from '../../../domain/arrays';
import { POEM_COUNT } from '../../../domain/poem';
import { CardBack } from '../../../ui/cards/card-back';
import { getCardHeight } from '../../../ui/cards/card-geometry';
import { Button } from '../../../ui/controls/button';
import { Icon } from '../../../ui/controls/icon';
import { Text } from '../../../ui/text/text';
import { useTextScale } from '../../../ui/text/text-scale';
import { colors, radii, spacing, textScaleLimits } from '../../../ui/theme';

const FRAME_INSET_RATIO = 0.12;
const MAX_EDGE_COUNT = 4;
const EDGE_HEIGHT_RATIO = 0.022;
const MIN_WIDTH_FOR_ICON = 124;

/** Draws the edges of the cards under the top one, so the deck gets visibly thinner. */
function createEdgeShadow(edgeCount: number, edgeHeight: number): string {
  return createRange(2 * edgeCount)
    .map(
      (index) =>
        `0 ${((index + 1) * edgeHeight) / 2}px 0 ${index % 2 === 0 ? colors.cardFace : colors.cardEdge}`,
    )
    .join(', ');
}

interface DeckControlsProps {
  width: number;
  maxStackHeight: number;
  isEnabled: boolean;
  onPress: () => void;
}

const DeckControls = memo(function DeckControls({
  width,
  maxStackHeight,
  edgeCount,
  isEnabled,
  onPress,
}: DeckControlsProps & { edgeCount: number }) {
  const { t } = useTranslation('monkFlip');
  const hasIcon = width >= MIN_WIDTH_FOR_ICON * useTextScale();
  const isEmpty = edgeCount === 0;
  const frameWidthRatio = 1 + 2 * FRAME_INSET_RATIO;
  const frameHeightRatio =
    getCardHeight(1) + 2 * FRAME_INSET_RATIO + MAX_EDGE_COUNT * EDGE_HEIGHT_RATIO;
  const cardWidth = Math.min(width / frameWidthRatio, maxStackHeight / frameHeightRatio);
  const edgeHeight = cardWidth * EDGE_HEIGHT_RATIO;
  const frameSize = { width: cardWidth * frameWidthRatio, height: cardWidth * frameHeightRatio };

  return (
    <>
      {/* A screen reader uses the button below instead. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="deck"
        disabled={!isEnabled}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.frame,
          frameSize,
          isEnabled && styles.enabledFrame,
          pressed && styles.pressedFrame,
        ]}
      >
        {isEmpty ? (
          <Icon glyph={TrophyIcon} color="accentStrong" size={cardWidth * 0.7} isFilled />
        ) : (
          <View
            style={[
              styles.stack,
              {
                marginBottom: edgeCount * edgeHeight,
                boxShadow: createEdgeShadow(edgeCount, edgeHeight),
              },
            ]}
          >
            <CardBack width={cardWidth} />
          </View>
        )}
      </Pressable>
      <Button
        label={t(isEmpty ? 'play.showRanking' : 'play.flip')}
        icon={hasIcon && !isEmpty ? HandTapIcon : undefined}
        isIconFilled
        isDisabled={!isEnabled}
        onPress={onPress}
      />
    </>
  );
});

export function Deck({ cardCount, ...controlsProps }: DeckControlsProps & { cardCount: number }) {
  const { t } = useTranslation('monkFlip');
  return (
    <View style={{ width: controlsProps.width }}>
      <DeckControls
        {...controlsProps}
        edgeCount={Math.ceil((MAX_EDGE_COUNT * cardCount) / POEM_COUNT)}
      />
      <Text
        variant="label"
        size={13}
        maxScale={textScaleLimits.regular}
        align="center"
        style={styles.count}
      >
        {t('play.deckCount', { deckCount: cardCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  enabledFrame: { borderColor: colors.primary, backgroundColor: `${colors.surface}88` },
  pressedFrame: { transform: [{ translateY: 3 }] },
  stack: { borderRadius: spacing.xxs },
  count: { marginTop: spacing.xxs },
});
