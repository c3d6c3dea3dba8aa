import { RootStack } from '../features/navigation/root-stack';
import { ReminderScheduler } from '../features/reminder/reminder-scheduler';
import { AppProviders } from '../features/startup/app-providers';
import { PurchaseListener } from '../features/unlock/purchase-listener';

export { CrashScreen as ErrorBoundary } from '../features/startup/crash-screen';

/** Puts the tabs under a deep-linked screen, so that it has a screen to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppProviders>
      <PurchaseListener />
      <RootStack />
      <ReminderScheduler />
    </AppProviders>
  );
}
