import type { SceneName } from './scene';

const JANUARY_INDEX = 0;
const MORNING_START_HOUR = 4;
const DAYTIME_START_HOUR = 11;
const EVENING_START_HOUR = 18;

export type Greeting = 'welcome' | 'newYear' | 'morning' | 'daytime' | 'evening';

export function getGreeting(time: Date, sceneName: SceneName, hasStudied: boolean): Greeting {
  if (!hasStudied) return 'welcome';
  // The decoration starts in December, when a New Year greeting would be too early.
  if (sceneName === 'new-year' && time.getMonth() === JANUARY_INDEX) return 'newYear';

  const hour = time.getHours();
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening';
  return hour < DAYTIME_START_HOUR ? 'morning' : 'daytime';
}
