import { COMPUTER_DELAY_MS } from '../../src/domain/monk-flip/turn-machine';
import { getButton } from '../support/app';
import { testScreenStates } from '../support/screen-states';
import { dropTimers } from '../support/timers';

const SETUP_PATH = '/monk-flip';
const PLAY_PATH = '/monk-flip/play';

testScreenStates([
  { name: 'monk-flip-setup', path: SETUP_PATH, scenarios: ['monkFlipFamilySetup'] },
  { name: 'monk-flip-setup-long-names', path: SETUP_PATH, scenarios: ['monkFlipLongNamesSetup'] },
  {
    name: 'monk-flip-setup-name-error',
    path: SETUP_PATH,
    prepare: (page) => page.getByRole('textbox').first().fill('Wolfgang Amadeus'),
  },
  {
    name: 'monk-flip-setup-computer',
    path: SETUP_PATH,
    scenarios: ['monkFlipFamilySetup'],
    prepare: (page, { monkFlip }) =>
      page.getByRole('radio', { name: monkFlip.setup.modes.computer }).tap(),
  },
  { name: 'monk-flip-setup-unfinished', path: SETUP_PATH, scenarios: ['monkFlipPrincess'] },
  {
    name: 'monk-flip-setup-discard',
    path: SETUP_PATH,
    scenarios: ['monkFlipPrincess'],
    async prepare(page, { monkFlip }) {
      await getButton(page, monkFlip.setup.start.replace('{{playerCount}}', '2')).tap();
      await getButton(page, monkFlip.setup.discard).waitFor();
    },
  },
  { name: 'monk-flip', path: PLAY_PATH, scenarios: ['monkFlipPrincess'] },
  { name: 'monk-flip-first-turn', path: PLAY_PATH, scenarios: ['monkFlipFirstTurn'] },
  { name: 'monk-flip-monk', path: PLAY_PATH, scenarios: ['monkFlipMonk'] },
  { name: 'monk-flip-computers', path: PLAY_PATH, scenarios: ['monkFlipComputers'] },
  {
    name: 'monk-flip-computer-turn',
    path: PLAY_PATH,
    scenarios: ['monkFlipBeforeComputerTurn'],
    async prepare(page, { monkFlip }) {
      await page.evaluate(dropTimers, COMPUTER_DELAY_MS);
      await getButton(page, monkFlip.play.flip).tap();
      await page.getByTestId('moving-card').waitFor();
    },
  },
  { name: 'monk-flip-long-names', path: PLAY_PATH, scenarios: ['monkFlipLongNames'] },
  {
    name: 'monk-flip-last-card',
    path: PLAY_PATH,
    scenarios: ['monkFlipLastCard'],
    async prepare(page, { monkFlip }) {
      await getButton(page, monkFlip.play.flip).tap();
      await page.getByTestId('moving-card').waitFor();
    },
  },
  {
    name: 'monk-flip-pause',
    path: PLAY_PATH,
    scenarios: ['monkFlipPrincess'],
    async prepare(page, { common, monkFlip }) {
      await getButton(page, common.pause).tap();
      await getButton(page, monkFlip.pause.leave).waitFor();
    },
  },
  { name: 'monk-flip-ranking', path: PLAY_PATH, scenarios: ['monkFlipTie'] },
  { name: 'monk-flip-ranking-winner', path: PLAY_PATH, scenarios: ['monkFlipWinner'] },
  { name: 'monk-flip-ranking-long-names', path: PLAY_PATH, scenarios: ['monkFlipLongNamesTie'] },
  { name: 'monk-flip-ranking-draw', path: PLAY_PATH, scenarios: ['monkFlipDraw'] },
]);
