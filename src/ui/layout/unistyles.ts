import { StyleSheet } from 'react-native-unistyles';

import { breakpoints } from '../theme';

declare module 'react-native-unistyles' {
  interface UnistylesBreakpoints {
    compact: number;
    wide: number;
    tablet: number;
  }
}

StyleSheet.configure({ breakpoints });
