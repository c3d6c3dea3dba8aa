import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

import { getAvatarImage } from '../../../content/images';
import { createRange } from '../../../domain/arrays';
import { listCardTransfers, type CardTransfer } from '../../../domain/monk-flip/card-transfers';
import type { Flip } from '../../../domain/monk-flip/game';
import { Illustration } from '../../../ui/art/illustration';
import { CardBack } from '../../../ui/cards/card-back';
import { CardFrame } from '../../../ui/cards/card-frame';
import { AnimatedView } from '../../../ui/motion/animated-view';
import { FADE_OUT, useAnimation } from '../../../ui/motion/use-animation';
import { CardAnchor, useAnchorLocator, type Point } from './card-anchors';

const CARD_WIDTH = 46;
const MAX_DRAWN_CARD_COUNT = 5;
// The last card arrives before a computer's next flip.
const TRANSFER_DURATION_MS = 480;
const STAGGER_MS = 45;

interface Path {
  start: Point;
  end: Point;
}

function createTransform({ x, y }: Point, scale: number) {
  return [{ translateX: x }, { translateY: y }, { scale }];
}

function createTransferAnimation({ start, end }: Path): CSSAnimationProperties {
  return {
    animationName: {
      from: { opacity: 1, transform: createTransform(start, 1.3) },
      '80%': { opacity: 1, transform: createTransform(end, 1) },
      to: { opacity: 0, transform: createTransform(end, 0.7) },
    },
    animationDuration: TRANSFER_DURATION_MS,
    animationTimingFunction: 'ease-in-out',
  };
}

interface TransferProps extends CardTransfer {
  /** The flipped card, which moves face up. */
  poemNumber: number;
}

function MovingCards({ path, source, cardCount, poemNumber }: TransferProps & { path: Path }) {
  const animation = useAnimation(createTransferAnimation(path), FADE_OUT);
  return createRange(Math.min(cardCount, MAX_DRAWN_CARD_COUNT)).map((cardIndex) => (
    <AnimatedView
      key={cardIndex}
      testID="moving-card"
      style={[
        styles.card,
        animation,
        { transform: createTransform(path.end, 1), animationDelay: cardIndex * STAGGER_MS },
      ]}
    >
      {source === 'flippedCard' ? (
        <CardFrame width={CARD_WIDTH}>
          <Illustration
            source={getAvatarImage(poemNumber)}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
        </CardFrame>
      ) : (
        <CardBack width={CARD_WIDTH} />
      )}
    </AnimatedView>
  ));
}

function MeasuredTransfer(props: TransferProps) {
  const { source, destination } = props;
  const locateAnchor = useAnchorLocator();
  const [path, setPath] = useState<Path | null>(null);
  useEffect(() => {
    void Promise.all([locateAnchor(source), locateAnchor(destination)]).then(([start, end]) =>
      setPath({ start, end }),
    );
  }, [destination, locateAnchor, source]);
  return path && <MovingCards {...props} path={path} />;
}

/** Shows the cards of each new flip moving between the hands and the pile. */
export const CardTransferLayer = memo(function CardTransferLayer({ flip }: { flip: Flip | null }) {
  const [restoredPoemNumber] = useState(flip?.poemNumber);
  const isNewFlip = flip !== null && flip.poemNumber !== restoredPoemNumber;
  return (
    <CardAnchor name="origin" aria-hidden style={styles.layer}>
      {isNewFlip &&
        listCardTransfers(flip).map((transfer) => (
          <MeasuredTransfer
            key={`${flip.poemNumber}-${transfer.source}`}
            {...transfer}
            poemNumber={flip.poemNumber}
          />
        ))}
    </CardAnchor>
  );
});

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  card: { position: 'absolute', opacity: 0 },
});
