import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useSettings } from '../../hooks/use-settings';
import { ReducedMotionProvider } from '../../ui/motion/reduced-motion';
import { TextScaleProvider } from '../../ui/text/text-scale';
import { LanguageProvider } from './language-provider';
import { RecordStoreProvider } from './record-store-provider';
import { WriteFailureProvider } from './write-failure-provider';

function SettingsProviders({ children }: { children: ReactNode }) {
  const [{ language, textScale }] = useSettings();
  useEffect(() => hideSplashScreen(), []);
  return (
    <LanguageProvider setting={language}>
      <TextScaleProvider textScale={textScale}>{children}</TextScaleProvider>
    </LanguageProvider>
  );
}

export function AppProviders({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      <RecordStoreProvider>
        <SettingsProviders>
          <ReducedMotionProvider>
            <WriteFailureProvider>{children}</WriteFailureProvider>
          </ReducedMotionProvider>
        </SettingsProviders>
      </RecordStoreProvider>
    </SafeAreaProvider>
  );
}
