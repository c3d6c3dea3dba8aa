import { screen } from '@testing-library/react-native';

import { advanceToResponseTime, getCardText, getFieldCard, touchCard } from '../karuta-screens';
import { pressControl, renderApp } from '../render-app';

test('acceptance check 9: a correct tap 2.4 s after the deciding syllables scores 80 points', async () => {
  const app = await renderApp();
  await pressControl(/^Karuta/);
  await pressControl(/^Solo Take/);
  await pressControl('Start solo take');

  await touchCard(await advanceToResponseTime(app, 2400));

  expect(screen.getByText('+80 pts')).toBeOnTheScreen();
  expect(screen.getByText('80')).toBeOnTheScreen();
});

test('acceptance check 12: with the toggle on, taking cards show no voicing marks', async () => {
  await renderApp({ url: '/karuta/setup?mode=solo', scenarios: ['threePoemCardSet'] });

  await pressControl('No voicing marks on cards', 'switch');
  await pressControl('Start solo take');

  expect([1, 8, 17].map(getFieldCard).map(getCardText)).toEqual([
    'わかころもてはつゆにぬれつつ',
    'よをうちやまとひとはいふなり',
    'からくれなゐにみつくくるとは',
  ]);
});
