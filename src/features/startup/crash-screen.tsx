import { reloadAppAsync } from 'expo';

import { FailureScreen } from './failure-screen';

export function CrashScreen() {
  return <FailureScreen failure="crash" onRecover={() => void reloadAppAsync()} />;
}
