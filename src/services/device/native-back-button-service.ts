import { BackHandler } from 'react-native';

import type { BackButtonService } from './back-button-service';

export const nativeBackButtonService: BackButtonService = {
  interceptPresses(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
