import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqlWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { createExpoAudioService } from '../src/services/audio/expo-audio-service';
import { systemClock, type Clock } from '../src/services/device/clock';
import type { Services } from '../src/services/services';
import { createFakeServices } from './fakes/fake-services';
import { PreviewTimePicker } from './fakes/preview-time-picker';
import { getScenario } from './scenarios';
import { applyScenarios } from './scenarios/scenario';

const STORAGE_KEY = 'records.db';

/** Removes the query parameter `name` from the address, so that a reload does not apply it again. */
function takeQueryParameter(name: string): string | null {
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
  return value;
}

function createClockStartingAt(startTime: Date): Clock {
  const offsetMs = startTime.getTime() - Date.now();
  return { ...systemClock, getCurrentTime: () => new Date(Date.now() + offsetMs) };
}

/**
 * The address can set `now` (a local time), `seed`, and `scenarios` (names separated by commas,
 * which replace the stored records).
 */
export async function createPreviewServices(): Promise<Services> {
  const startTime = takeQueryParameter('now');
  const seed = Number(takeQueryParameter('seed') ?? Date.now());
  const scenarioNames = takeQueryParameter('scenarios')?.split(',');

  const wasmAsset = Asset.fromModule(sqlWasm);
  const sqlJs = await initSqlJs({ locateFile: () => wasmAsset.uri });
  const clock = startTime ? createClockStartingAt(new Date(startTime)) : systemClock;
  const services = createFakeServices(sqlJs, clock, seed);
  // The fake forgets a grant on reload, which would turn a stored reminder off.
  services.reminder.permission = 'granted';

  const storedBase64 = localStorage.getItem(STORAGE_KEY);
  if (scenarioNames) {
    await applyScenarios(services, scenarioNames.map(getScenario));
  } else if (storedBase64) {
    services.databaseFile.replaceBytes(Uint8Array.fromBase64(storedBase64));
  }
  window.addEventListener('pagehide', () => {
    localStorage.setItem(STORAGE_KEY, services.databaseFile.exportBytes().toBase64());
  });

  return { ...services, audio: await createExpoAudioService(), TimePicker: PreviewTimePicker };
}
