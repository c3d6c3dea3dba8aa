import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import initSqlJs from 'sql.js';

import { createFakeServices } from '../dev/fakes/fake-services';
import { getScenario, type ScenarioName } from '../dev/scenarios';
import { applyScenarios, type Scenario } from '../dev/scenarios/scenario';
import { systemClock } from '../src/services/device/clock';
import { ServicesContext } from '../src/services/services';
import { PHONE_WINDOW, setWindow } from './window';

interface RenderAppOptions {
  url?: string;
  /** A local time. */
  now?: string;
  seed?: number;
  scenarios?: (ScenarioName | Scenario)[];
  window?: Parameters<typeof setWindow>[0];
}

/** Starts the whole app in English, on real SQLite, fake timers and fake device services. */
export async function renderApp({
  url = '/',
  now = '2026-11-18T09:00:00',
  seed = 1,
  scenarios = [],
  window = PHONE_WINDOW,
}: RenderAppOptions = {}) {
  const services = createFakeServices(await initSqlJs(), systemClock, seed);
  jest.useFakeTimers({ now: new Date(now) });
  await setWindow(window);
  await applyScenarios(
    services,
    scenarios.map((scenario) => (typeof scenario === 'string' ? getScenario(scenario) : scenario)),
  );

  function Wrapper({ children }: { children: ReactNode }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  async function startApp(initialUrl: string) {
    await renderRouter('src/app', { initialUrl, wrapper: Wrapper });
    await advanceTime(0);
  }

  await startApp(url);
  return {
    services,
    database: services.databaseFile.getDatabase(),
    async restartApp(restartUrl = '/') {
      await screen.unmount();
      await startApp(restartUrl);
    },
  };
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
}
