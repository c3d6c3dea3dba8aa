import { Stack } from 'expo-router';

import { useIsMotionReduced } from '../../ui/motion/reduced-motion';
import { colors } from '../../ui/theme';

// These routes slide up but stay in the stack: on iOS, a natively presented modal would cover
// the message about a failed write.
const MODAL_ROUTE_NAMES = ['unlock', 'feedback', 'card-sets/index'];

export function RootStack() {
  const isMotionReduced = useIsMotionReduced();

  function getAnimation(routeName: string) {
    if (isMotionReduced) return 'fade';
    return MODAL_ROUTE_NAMES.includes(routeName) ? 'slide_from_bottom' : 'default';
  }

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        statusBarStyle: 'dark',
        // From iOS 26 on, a drag anywhere on the screen would otherwise go back.
        fullScreenGestureEnabled: false,
        animation: getAnimation(route.name),
        contentStyle: { backgroundColor: colors.background },
      })}
    />
  );
}
