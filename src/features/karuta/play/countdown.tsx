import { AnimatedView } from '../../../ui/motion/animated-view';
import { useAnimation } from '../../../ui/motion/use-animation';
import { Text } from '../../../ui/text/text';
import { POP_IN } from './animations';
import { useGameSelector } from './game-actor';

/** Returns null once the countdown is over, and while the game is paused. */
export function useCountdownSeconds(): number | null {
  return useGameSelector((snapshot) =>
    snapshot.matches({ running: 'countdown' }) ? snapshot.context.countdownSeconds : null,
  );
}

export function CountdownNumeral({ seconds, size }: { seconds: number; size: number }) {
  const animation = useAnimation(POP_IN);
  return (
    <AnimatedView key={seconds} style={animation}>
      <Text variant="score" size={size} maxScale={1} color="primary">
        {seconds}
      </Text>
    </AnimatedView>
  );
}
