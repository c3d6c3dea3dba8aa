import { View } from 'react-native';
import { createAnimatedComponent } from 'react-native-reanimated';

export const AnimatedView = createAnimatedComponent(View);
