import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { CrashScreen } from './features/startup/crash-screen';
import { ServicesContext, type Services } from './services/services';
import { FONT_FILES } from './ui/text/fonts';

const routeContext = require.context('./app');

export function registerApp(createServices: () => Promise<Services>): void {
  void preventAutoHideAsync();
  // Android can mount the root component again in the same process, so this is outside of it.
  const startup = Promise.all([createServices(), loadFonts(FONT_FILES)]);

  function App() {
    const [services, setServices] = useState<Services>();
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => {
      startup.then(
        ([createdServices]) => setServices(createdServices),
        (error: unknown) => {
          console.error(error);
          setHasFailed(true);
        },
      );
    }, []);

    if (hasFailed) return <CrashScreen />;
    if (!services) return null;
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
