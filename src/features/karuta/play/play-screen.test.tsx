import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Scenario } from '../../../../dev/scenarios/scenario';
import {
  advanceToReading,
  advanceToResponseTime,
  DRILL_URL,
  getCardText,
  getFieldCard,
  MATCH_URL,
  queryFieldCards,
  SOLO_URL,
  takeCards,
  touchCard,
} from '../../../../test/karuta-screens';
import { advanceTime, pressControl, renderApp } from '../../../../test/render-app';
import { setWindow, UNFOLDED_WINDOW } from '../../../../test/window';
import { writeSettings } from '../../../db/settings';
import { KARUTA_SETTINGS } from '../../../domain/karuta/rules';
import { GENERAL_SETTINGS } from '../../../domain/settings';
import * as cardGeometry from '../../../ui/cards/card-geometry';

/** With `threePoemCardSet`, this seed reads ちはやぶる (17) first. */
const CHIHAYABURU_SEED = 4;

const hideText: Scenario = ({ database }) =>
  writeSettings(database, KARUTA_SETTINGS, { showsText: false });

function startGame(url: string, ...scenarios: Scenario[]) {
  return renderApp({ url, seed: CHIHAYABURU_SEED, scenarios: ['threePoemCardSet', ...scenarios] });
}

describe('the text', () => {
  test('appears mora by mora', async () => {
    await advanceToResponseTime(await startGame(SOLO_URL), 100);

    expect(screen.getByText('ちはや')).toBeOnTheScreen();
  });

  test('stays hidden with its option off', async () => {
    await advanceToResponseTime(await startGame(SOLO_URL, hideText), 100);

    expect(screen.queryByText(/ちは/)).not.toBeOnTheScreen();
  });

  test.each<[string, Scenario]>([
    ['the volume is 0', ({ services }) => services.volume.setMediaVolume(0)],
    [
      'the voice is off',
      ({ database }) => writeSettings(database, GENERAL_SETTINGS, { isVoiceEnabled: false }),
    ],
    ['the audio fails', ({ services }) => services.audio.setLoadFailure(true)],
  ])('is forced on, and keeps the game playable, when %s', async (_, silenceAudio) => {
    await startGame(SOLO_URL, hideText, silenceAudio);
    await advanceTime(3010);
    await advanceTime(1600);
    expect(screen.getByText('ちはやぶる')).toBeOnTheScreen();

    await touchCard(17);
    expect(screen.getByText('+90 pts')).toBeOnTheScreen();
  });
});

describe('a take', () => {
  test('plays a haptic effect', async () => {
    const app = await startGame(SOLO_URL);
    await takeCards(app, 1);

    expect(app.services.haptics.playedEffects).toEqual(['medium']);
  });

  test('is announced', async () => {
    await takeCards(await startGame(SOLO_URL), 1);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('+100 pts');
  });

  test('works with the press that a screen reader sends', async () => {
    await advanceToResponseTime(await startGame(SOLO_URL), 0);
    await fireEvent.press(getFieldCard(17));

    expect(screen.getByText('+100 pts')).toBeOnTheScreen();
  });

  test('does not repeat when the finger lifts during the next reading', async () => {
    const app = await startGame(SOLO_URL);
    await takeCards(app, 1);
    await advanceToResponseTime(app, 0);
    await fireEvent.press(getFieldCard(17));

    expect(app.services.haptics.playedEffects).toEqual(['medium']);
  });

  test('in a drill shows its time on the card and in the list', async () => {
    await touchCard(await advanceToResponseTime(await startGame(DRILL_URL), 1200));

    expect(screen.getAllByText('1.2 s')).toHaveLength(2);
  });
});

test('the list of a drill marks the average', async () => {
  const app = await startGame(DRILL_URL);
  await takeCards(app, 1, 1000);
  await takeCards(app, 1, 2000);

  const line = screen.getByTestId('average-line', { includeHiddenElements: true });
  expect(line).toHaveStyle({ left: '50%' });
});

describe('a match', () => {
  test('surprises the opponent when the player takes', async () => {
    await touchCard(await advanceToResponseTime(await startGame(MATCH_URL), 0));

    expect(screen.getByTestId('opponent-cat-surprised')).toBeOnTheScreen();
  });

  test('gives the card to the opponent when the player is slower', async () => {
    await advanceToResponseTime(await startGame(MATCH_URL), 3100);

    expect(screen.getByLabelText('Princess: 1')).toHaveTextContent('Princess1');
  });

  test('does not cross out the card that the opponent takes', async () => {
    await advanceToResponseTime(await startGame(MATCH_URL), 3100);
    const card = within(screen.getByTestId('marked-card'));

    expect(card.getByText('Opponent’s')).toBeOnTheScreen();
    expect(card.queryByTestId(/^phosphor-react-native-x/)).not.toBeOnTheScreen();
  });

  test('takes a card from the player for a fault, and shows the right one', async () => {
    const app = await startGame(MATCH_URL);
    await takeCards(app, 1);
    await touchCard((await advanceToResponseTime(app, 0)) === 1 ? 8 : 1);

    expect(screen.getByLabelText('You: 0')).toBeOnTheScreen();
    expect(screen.getByText('−1 card')).toBeOnTheScreen();
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });
});

describe('competition rules', () => {
  /** The default seed reads the dead うらみわび (65), then うかりける (74). */
  async function startCompetition() {
    const app = await renderApp({
      url: SOLO_URL,
      scenarios: ['unlocked', 'competitionRules', 'similarPoemsCardSet'],
    });
    await advanceTime(10_000);
    expect(app.services.audio.getStartedClips()).toEqual([]);
    await pressControl('Got it');
    return app;
  }

  test('explain dead cards before the first game only', async () => {
    const app = await startCompetition();
    await app.restartApp(SOLO_URL);

    expect(screen.queryByText('Some poems are not on the field')).not.toBeOnTheScreen();
  });

  test.each([
    [SOLO_URL, /costs 50 points/],
    [MATCH_URL, /costs one card/],
  ])('name the penalty in the guide of %s', async (url, expectedText) => {
    await renderApp({ url, scenarios: ['competitionRules'] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('name a dead card once its upper verse ends', async () => {
    await advanceToReading(await startCompetition());
    await advanceTime(8000);

    expect(screen.getByText('Dead card: not on the field')).toBeOnTheScreen();
  });

  test('show the penalty for a touch during a dead reading', async () => {
    await advanceToResponseTime(await startCompetition(), 0);
    await touchCard(74);

    expect(screen.getByText('Fault −50 pts')).toBeOnTheScreen();
  });

  test('show after a take that the deciding syllables had shortened', async () => {
    const app = await startCompetition();
    await advanceToResponseTime(app, 8000);
    await touchCard(await advanceToResponseTime(app, 0));

    expect(screen.getByText('Shortened: うか → う')).toBeOnTheScreen();
  });
});

test('a whole reading and its take render no card but the one dealt next', async () => {
  const app = await renderApp({ url: SOLO_URL });
  const layOutCard = jest.spyOn(cardGeometry, 'layOutTakingCard');
  await takeCards(app, 1, 16_000);

  expect(layOutCard).toHaveBeenCalledTimes(1);
});

test('unfolding in mid-reading keeps the cards, the score and the timer', async () => {
  const app = await renderApp({ url: SOLO_URL });
  await takeCards(app, 1);
  const poemNumber = await advanceToResponseTime(app, 2400);
  const expectedTexts = queryFieldCards().map(getCardText);

  await setWindow(UNFOLDED_WINDOW);
  await touchCard(poemNumber);

  expect(queryFieldCards().map(getCardText)).toEqual(expectedTexts);
  expect(screen.getByText('180')).toBeOnTheScreen();
});
