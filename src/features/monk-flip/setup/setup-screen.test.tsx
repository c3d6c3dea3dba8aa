import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../test/render-app';

const SETUP_URL = '/monk-flip';

function getNameField(playerNumber: number) {
  return screen.getByLabelText(`Name of player ${playerNumber}`);
}

test.each([
  ['\u3000さくら ', 'Next: さくら'],
  ['  ', 'Next: Player 1'],
  ['abcdefghijk👨‍👩‍👧‍👦x', 'Next: abcdefghijk👨‍👩‍👧‍👦'],
  ['{{cards}} $&', 'Next: {{cards}} $&'],
])('the name %j starts the game as %j', async (text, expectedHeading) => {
  await renderApp({ url: SETUP_URL });
  await fireEvent.changeText(getNameField(1), text);
  await pressControl('Start with 2 players');
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('text over the limit stays as typed until its field loses focus', async () => {
  await renderApp({ url: SETUP_URL });
  await fireEvent.changeText(getNameField(1), 'かでのこうじさえもんさぶろう');
  expect(getNameField(1)).toHaveDisplayValue('かでのこうじさえもんさぶろう');
  expect(screen.getByText('Only the first 12 characters are used.')).toBeOnTheScreen();
  await fireEvent(getNameField(1), 'blur');
  expect(getNameField(1)).toHaveDisplayValue('かでのこうじさえもんさぶ');
});

test('names and rules are remembered after a restart', async () => {
  const { restartApp } = await renderApp({ url: SETUP_URL });
  await fireEvent.changeText(getNameField(2), 'Ben');
  await pressControl('Semimaru rule', 'switch');
  await restartApp(SETUP_URL);
  expect(getNameField(2)).toHaveDisplayValue('Ben');
  expect(screen.getByRole('switch', { name: 'Semimaru rule' })).toBeChecked();
});

test('removing a player keeps the order of the others', async () => {
  await renderApp({ url: SETUP_URL, scenarios: ['monkFlipFamilySetup'] });
  await pressControl('Remove player 2');
  expect(getNameField(2)).toHaveDisplayValue('おかあさん');
});

test('neither of two players can be removed', async () => {
  await renderApp({ url: SETUP_URL });
  expect(screen.queryByRole('button', { name: /^Remove player/ })).toBeNull();
});

test('a seventh player cannot be added', async () => {
  await renderApp({ url: SETUP_URL, scenarios: ['monkFlipLongNamesSetup'] });
  expect(screen.queryByRole('button', { name: 'Add a player' })).toBeNull();
});

test('the computer mode has the first name and the selected number of computers', async () => {
  await renderApp({ url: SETUP_URL, scenarios: ['monkFlipFamilySetup'] });
  await pressControl('Computer', 'radio');
  await pressControl('2', 'radio');
  await pressControl('Start with 3 players');
  expect(
    screen.getAllByLabelText(/^(おじいちゃん|Fawn|White-cat princess): 0 cards$/),
  ).toHaveLength(3);
});

describe('with an unfinished game', () => {
  beforeEach(async () => {
    await renderApp({ url: SETUP_URL, scenarios: ['monkFlipPrincess'] });
    await pressControl('Start with 2 players');
  });

  test('cancelling the new game keeps it', async () => {
    await pressControl('Cancel');
    await pressControl('Resume game');
    expect(screen.getByText('62 left')).toBeOnTheScreen();
  });

  test('confirming the new game discards it', async () => {
    await pressControl('Start a new game');
    expect(screen.getByText('100 left')).toBeOnTheScreen();
  });
});
