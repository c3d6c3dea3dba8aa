import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createProgress } from '../../../dev/sample-records';
import type { Scenario } from '../../../dev/scenarios/scenario';
import { emitKeyboardEvent } from '../../../test/keyboard';
import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { PHONE_WINDOW, setWindow } from '../../../test/window';
import { getClipDurationMs } from '../../content/clip-timing';
import { writePoemProgress } from '../../db/poem-progress';
import { TAB_ROLE } from '../../ui/controls/tab-roles';

const TABLET_WINDOW = { width: 1000, height: 800 };

function getListedPoemNumbers(): number[] {
  return screen
    .queryAllByRole('button', { name: /^No\. \d+, [A-Z]/ })
    .map((row) => Number(/\d+/.exec(row.props.accessibilityLabel)?.[0]))
    .sort((first, second) => first - second);
}

async function typeQuery(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
}

function createDueDateScenario(dueDate: string): Scenario {
  return ({ database }) =>
    writePoemProgress(database, createProgress({ poemNumber: 17, level: 3, dueDate }));
}

describe('Library', () => {
  test('combines the search with the season and the level', async () => {
    await renderApp({ url: '/library', scenarios: ['reviewsDue'] });
    await typeQuery('衣');
    expect(getListedPoemNumbers()).toEqual([1, 2, 15, 91, 94]);
    await pressControl('Autumn', 'radio');
    expect(getListedPoemNumbers()).toEqual([1, 91, 94]);
    await pressControl('Level');
    await pressControl('Memorized', 'radio');
    expect(getListedPoemNumbers()).toEqual([1]);
  });

  test('keeps the query when it clears the filters that hide its results', async () => {
    await renderApp({ url: '/library' });
    await pressControl('Spring', 'radio');
    await typeQuery('17');
    expect(screen.getByText('The filters hide 1 poem.')).toBeOnTheScreen();
    await pressControl('Clear the filters');
    expect(getListedPoemNumbers()).toEqual([17]);
  });

  test('shows no-result for kana only after a pause of 800 ms', async () => {
    await renderApp({ url: '/library' });
    await typeQuery('ちはや');
    await typeQuery('ちはやひ');
    await advanceTime(799);
    expect(getListedPoemNumbers()).toEqual([17]);
    await advanceTime(1);
    expect(screen.getByText('No poems found')).toBeOnTheScreen();
  });

  test('drops a pending no-result when the composition goes on', async () => {
    await renderApp({ url: '/library' });
    await typeQuery('ちはやひ');
    await typeQuery('ちはやふ');
    await advanceTime(800);
    expect(getListedPoemNumbers()).toEqual([17]);
  });

  test('shows the number, the English name and the romanization in a row', async () => {
    await renderApp({ url: '/library' });
    expect(screen.getByRole('button', { name: /^No\. 1, / })).toHaveTextContent(
      /^No\. 1Emperor Tenji.*露にぬれつつaki no ta no/,
    );
  });

  test('shows the translation of a poem that matched only there', async () => {
    await renderApp({ url: '/library' });
    await typeQuery('crimson');
    expect(screen.getByText(/a brilliant crimson/)).toBeOnTheScreen();
  });

  test('hides the title and unused filters above the keyboard of a short screen', async () => {
    await renderApp({ url: '/library', window: { width: 320, height: 568 } });
    await emitKeyboardEvent('keyboardDidShow');
    expect(screen.queryByRole('heading', { name: 'Library' })).toBeNull();
    expect(screen.queryByRole('radio', { name: 'Autumn' })).toBeNull();
    await emitKeyboardEvent('keyboardDidHide');
    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  });

  test.each([
    [568, 16 * 1.3],
    [844, 32],
  ])('at font scale 2 and height %i, the search text has size %d', async (height, expected) => {
    await renderApp({ url: '/library', window: { width: 320, height, fontScale: 2 } });
    expect(screen.getByRole('searchbox')).toHaveStyle({ fontSize: expected });
  });

  test('opens a poem beside the list from a width of 1000', async () => {
    await renderApp({ url: '/library', window: TABLET_WINDOW });
    await pressControl(/^No\. 4, Yamabe no Akahito/);
    expect(screen.getByRole('heading', { name: 'No. 4' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^No\. 4, Yamabe/ })).toBeSelected();
  });

  test('keeps the level sheet open when a fold moves its chip to another row', async () => {
    await renderApp({ url: '/library', window: { width: 390, height: 844 } });
    await pressControl('Level');
    await setWindow({ width: 840, height: 700 });
    expect(screen.getByRole('radio', { name: 'All levels' })).toBeChecked();
  });

  test('keeps the search when the window changes size', async () => {
    await renderApp({ url: '/library', window: TABLET_WINDOW });
    await typeQuery('17');
    await setWindow(PHONE_WINDOW);
    expect(getListedPoemNumbers()).toEqual([17]);
    expect(screen.getByRole('button', { name: 'Clear the search' })).toBeOnTheScreen();
  });
});

describe('Poem Detail', () => {
  test('shows the readings, the source and both deciding syllables', async () => {
    await renderApp({ url: '/poems/17' });
    expect(screen.getByText('みずくくるとは')).toBeOnTheScreen();
    expect(screen.getByText(/^chihayaburu \/ kamiyo/)).toBeOnTheScreen();
    expect(screen.getByText('Source Kokinshu, Autumn')).toBeOnTheScreen();
    expect(screen.getAllByTestId('deciding-box')).toHaveLength(2);
  });

  test('romanizes the deciding syllables, the same openings and the similar cards', async () => {
    await renderApp({ url: '/poems/1' });
    for (const text of ['akino', 'wakakoromoteha', 'akika…', /kimigatameha$/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    ['Translation', /^Not even in the age/],
    ['Commentary', /^This is a screen poem/],
    ['Words', /^karakurenai: vivid crimson/],
    ['Author', /^Ariwara no Narihira \(825/],
  ])('shows the text of the tab %s', async (tabName, expected) => {
    await renderApp({ url: '/poems/17' });
    await pressControl(tabName, TAB_ROLE);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('keeps the selected tab when the phone is unfolded and folded again', async () => {
    await renderApp({ url: '/poems/17' });
    await pressControl('Words', TAB_ROLE);
    await setWindow({ width: 840, height: 700 });
    await setWindow(PHONE_WINDOW);
    expect(screen.getByRole(TAB_ROLE, { name: 'Words' })).toBeSelected();
  });

  test.each([
    ['2026-11-10', 'Next review Today'],
    ['2026-11-22', 'Next review In 4 days'],
  ])('shows the level and the due date %s', async (dueDate, expected) => {
    await renderApp({ url: '/poems/17', scenarios: [createDueDateScenario(dueDate)] });
    expect(screen.getByRole('img', { name: 'Level 3 of 5' })).toBeOnTheScreen();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('highlights the phrase that is being recited', async () => {
    await renderApp({ url: '/poems/17' });
    await pressControl('Play recitation');
    await advanceTime(getClipDurationMs({ kind: 'upper', poemNumber: 17 }) + 500);
    expect(screen.getByTestId('active-phrase-からくれなゐに')).toBeOnTheScreen();
  });

  test.each([
    ['Next poem', 'No. 18'],
    ['Previous poem', 'No. 16'],
  ])('stops the audio and its highlight on %s', async (buttonName, expectedTitle) => {
    const { services } = await renderApp({ url: '/poems/17' });
    await pressControl('Play recitation');
    await advanceTime(500);
    await pressControl(buttonName);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(services.audio.getCurrentPlayback()?.getStatus()).toBe('stopped');
    expect(screen.queryByTestId(/^active-phrase/)).toBeNull();
  });

  test('stops the audio when another screen covers the poem', async () => {
    const { services } = await renderApp({ url: '/poems/17' });
    await pressControl('Play recitation');
    await advanceTime(500);
    await act(() => router.push('/settings'));
    expect(services.audio.getCurrentPlayback()?.getStatus()).toBe('stopped');
  });

  test('reports a failed recitation for that poem only', async () => {
    const { services } = await renderApp({ url: '/poems/17' });
    services.audio.setLoadFailure(true);
    await pressControl('Play recitation');
    await advanceTime(0);
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be played/);
    await pressControl('Next poem');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('asks for volume when the recitation plays at volume 0', async () => {
    await renderApp({ url: '/poems/17', scenarios: ['muted'] });
    await pressControl('Play recitation');
    expect(screen.getByText('Turn up the volume to hear the poem.')).toBeOnTheScreen();
  });

  test('asks for the voice setting instead of reciting while it is off', async () => {
    const { services } = await renderApp({ url: '/poems/17', scenarios: ['voiceDisabled'] });
    expect(screen.queryByRole('alert')).toBeNull();
    await pressControl('Play recitation');
    expect(screen.getByRole('alert')).toHaveTextContent(/Turn on the recitation voice/);
    expect(services.audio.getCurrentPlayback()).toBeFalsy();
  });

  test.each([
    ['/poems/1', 'Previous poem'],
    ['/poems/100', 'Next poem'],
  ])('at %s disables %s', async (url, name) => {
    await renderApp({ url });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test.each([
    [/^No\. 50, kimi ga tame .* differs at o$/, 'No. 50'],
    [/^Taking card of No\. 1, .* differs at は$/, 'No. 1'],
  ])('opens the similar card %s and returns from it', async (cardLabel, expectedTitle) => {
    await renderApp({ url: '/poems/15' });
    await pressControl(cardLabel);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByRole('heading', { name: 'No. 15' })).toBeOnTheScreen();
  });

  test.each(['0', '101', '1.5', 'abc'])('shows not-found for poem number %s', async (parameter) => {
    await renderApp({ url: `/poems/${parameter}` });
    expect(screen.getByText('This page was not found')).toBeOnTheScreen();
  });
});
