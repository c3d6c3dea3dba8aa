import type { Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios';
import { getButton, getVisibleText } from '../support/app';
import { findReadCard, pressReadCard, setGameTimerSpeed } from '../support/karuta';
import { testScreenStates } from '../support/screen-states';

const SOLO_PATH = '/karuta/play?mode=solo';
const MATCH_PATH = '/karuta/play?mode=match&opponent=cat';
const DRILL_PATH = '/karuta/play?mode=drill';
const SETUP_PATH = '/karuta/setup?mode=solo';
/** This seed reads the dead card first. */
const DEAD_CARD_GAME = {
  path: SOLO_PATH,
  seed: 1,
  scenarios: ['unlocked', 'competitionRules', 'similarPoemsCardSet'] satisfies ScenarioName[],
};
/** By this much text, the master's time has passed. */
const LATE_TEXT_PATTERN = /(\S\s*){8}/;

/** The delay before each take, which gives the bars different lengths. */
const DRILL_TOUCH_DELAYS_MS = [1200, 2400, 1400];

/** Takes `takeCount` cards, and freezes the game's timers in the next reading. */
async function reachReading(page: Page, takeCount: number): Promise<void> {
  await setGameTimerSpeed(page, 'fast');
  for (let index = 0; index < takeCount; index += 1) await pressReadCard(page);
  await findReadCard(page);
  await setGameTimerSpeed(page, 'frozen');
}

async function reachOutcome(page: Page, takeCount: number, cardOffset = 0): Promise<void> {
  await reachReading(page, takeCount);
  await pressReadCard(page, cardOffset);
  await page.getByTestId('revealed-text').waitFor({ state: 'detached' });
}

async function reachDrillTimes(page: Page): Promise<void> {
  await setGameTimerSpeed(page, 'fast');
  for (const [index, delayMs] of DRILL_TOUCH_DELAYS_MS.entries()) {
    await findReadCard(page);
    if (index === DRILL_TOUCH_DELAYS_MS.length - 1) await setGameTimerSpeed(page, 'frozen');
    await page.waitForTimeout(delayMs);
    await pressReadCard(page);
  }
  await page.getByTestId('revealed-text').waitFor({ state: 'detached' });
}

async function reachDeadReading(page: Page, guideAction: string): Promise<void> {
  await setGameTimerSpeed(page, 'fast');
  await getButton(page, guideAction).click();
  await page.getByTestId('revealed-text').waitFor();
}

testScreenStates([
  { name: 'karuta-hub', path: '/karuta', scenarios: ['karutaResults'] },
  { name: 'karuta-hub-empty', path: '/karuta', scenarios: ['unlocked', 'deletedCardSet'] },
  {
    name: 'karuta-help',
    path: '/karuta',
    prepare: (page, { karuta }) => getButton(page, karuta.help.title).click(),
  },
  { name: 'play-setup', path: '/karuta/setup?mode=match&opponent=cat', scenarios: ['unlocked'] },
  { name: 'play-setup-empty-set', path: SETUP_PATH, scenarios: ['emptyCardSet'] },
  { name: 'play-setup-one-poem', path: SETUP_PATH, scenarios: ['onePoemCardSet'] },
  { name: 'play-setup-small-set', path: SETUP_PATH, scenarios: ['threePoemCardSet'] },
  { name: 'play-setup-locked-set', path: SETUP_PATH, scenarios: ['similarPoemsCardSet'] },
  {
    name: 'karuta-countdown',
    path: SOLO_PATH,
    scenarios: ['karutaHints', 'muted'],
    prepare: (page) => setGameTimerSpeed(page, 'frozen'),
  },
  {
    name: 'solo-take',
    path: SOLO_PATH,
    scenarios: ['karutaResults'],
    prepare: (page) => reachOutcome(page, 3),
  },
  {
    name: 'match-four-cards',
    path: MATCH_PATH,
    scenarios: ['fourCardField'],
    prepare: (page) => reachReading(page, 2),
  },
  {
    name: 'match-eight-cards',
    path: '/karuta/play?mode=match&opponent=fawn',
    scenarios: ['eightCardField'],
    prepare: (page) => reachOutcome(page, 2, 1),
  },
  {
    name: 'match-opponent-take',
    path: '/karuta/play?mode=match&opponent=master',
    scenarios: ['unlocked'],
    async prepare(page) {
      await page.getByTestId('revealed-text').waitFor();
      await setGameTimerSpeed(page, 'frozen');
      // The opponent's timer is frozen too, but a touch after its time also gives it the card.
      await page
        .getByTestId('revealed-text')
        .filter({ hasText: LATE_TEXT_PATTERN })
        .or(page.getByTestId('marked-card'))
        .first()
        .waitFor();
      await page.getByTestId('field-card').first().tap();
      await page.getByTestId('revealed-text').waitFor({ state: 'detached' });
    },
  },
  { name: 'drill', path: DRILL_PATH, prepare: reachDrillTimes },
  { name: 'dead-card-guide', path: SOLO_PATH, scenarios: ['competitionRules'] },
  {
    name: 'dead-card-fault',
    ...DEAD_CARD_GAME,
    async prepare(page, { karuta }) {
      await reachDeadReading(page, karuta.competition.guideAction);
      await setGameTimerSpeed(page, 'frozen');
      await page.getByTestId('field-card').tap();
      await getVisibleText(page, karuta.play.deadCard).waitFor();
    },
  },
  {
    name: 'shortened-syllables',
    ...DEAD_CARD_GAME,
    async prepare(page, { karuta }) {
      await reachDeadReading(page, karuta.competition.guideAction);
      await page.getByTestId('field-card').tap();
      await reachOutcome(page, 0);
    },
  },
  {
    name: 'pause',
    path: MATCH_PATH,
    async prepare(page, { common }) {
      await getButton(page, common.pause).click();
    },
  },
  {
    name: 'karuta-resuming',
    path: MATCH_PATH,
    async prepare(page, { common, karuta }) {
      await getButton(page, common.pause).click();
      await setGameTimerSpeed(page, 'frozen');
      await getButton(page, karuta.pause.resume).click();
    },
  },
  {
    name: 'karuta-quit',
    path: DRILL_PATH,
    async prepare(page, { common, karuta }) {
      await getButton(page, common.pause).click();
      await getButton(page, karuta.pause.quit).click();
    },
  },
  {
    name: 'karuta-unsaved',
    path: `${DRILL_PATH}&poemNumbers=17,18`,
    scenarios: ['failedWrite'],
    async prepare(page, { common }) {
      await setGameTimerSpeed(page, 'fast');
      await pressReadCard(page);
      await pressReadCard(page);
      await getButton(page, common.close).click();
    },
  },
  ...['solo', 'drill', 'win', 'loss', 'draw'].map((resultName, index) => ({
    name: `karuta-results-${resultName}`,
    path: `/karuta/results?resultId=${index + 1}`,
    scenarios: ['karutaResults' as const],
  })),
]);
