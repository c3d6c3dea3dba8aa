import { reloadAppAsync } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from './failure-screen';

export function CrashScreen() {
  return (
    <SafeAreaProvider>
      <FailureScreen failure="crash" onRecover={() => void reloadAppAsync()} />
    </SafeAreaProvider>
  );
}
