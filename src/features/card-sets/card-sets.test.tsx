import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/render-app';
import { readCustomCardSets } from '../../db/card-sets';
import { readSettings } from '../../db/settings';
import { CARD_SET_SELECTION } from '../../domain/card-sets';
import { TAB_ROLE } from '../../ui/controls/tab-roles';

describe('picker', () => {
  const url = '/card-sets?activity=karuta';

  test('a confirmed set is stored for its activity only', async () => {
    const { database } = await renderApp({ url });
    await pressControl('Blue, 5 of 20', 'radio');
    await pressControl('Use this set');
    expect(readSettings(database, CARD_SET_SELECTION)).toEqual({
      karuta: 'color-blue',
      reciter: 'all',
    });
    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
  });

  test('the reciter accepts a set of locked poems', async () => {
    await renderApp({ url: '/reciter' });
    await pressControl(/^Card set:/);
    await pressControl('Course 5, 20 poems', 'radio');
    await pressControl('Use this set');
    expect(screen.getByLabelText('Card set: Course 5, 20 poems')).toBeOnTheScreen();
  });

  test('for karuta, a set without a free poem opens Unlock', async () => {
    await renderApp({ url });
    await pressControl('Course 5, Locked', 'radio');
    expect(await screen.findByText('Unlock all 100 poems')).toBeOnTheScreen();
  });

  test('a wide screen previews the first six cards of the selected custom set', async () => {
    await renderApp({ url, scenarios: ['customCardSet'], window: { width: 840, height: 700 } });
    expect(screen.getByLabelText(/^てんじてんのう/)).toBeOnTheScreen();
    expect(screen.getByText('and 9 more')).toBeOnTheScreen();
  });

  test('a partly locked set has a notice that opens Unlock', async () => {
    await renderApp({ url, scenarios: ['partlyLockedCardSet'] });
    expect(screen.getByRole('radio', { name: 'Test range, 5 of 15' })).toBeChecked();
    await pressControl('The free version uses poems 1–20.');
    expect(await screen.findByText('Unlock all 100 poems')).toBeOnTheScreen();
  });

  test.each([
    ['Missed poems, 0 poems', 'No missed poems yet. Choose another set.'],
    ['Orange, 1 of 20', 'Karuta needs 2 poems, and only Nos. 1–20 are free.'],
  ])('"%s" cannot be confirmed, with the reason "%s"', async (label, expectedMessage) => {
    await renderApp({ url });
    await pressControl(label, 'radio');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this set' })).toBeDisabled();
  });

  test('a set that is created from the picker is selected', async () => {
    await renderApp({ url });
    await pressControl('My sets', 'radio');
    await pressControl('New card set');
    await fireEvent.changeText(screen.getByLabelText('Numbers'), '１〜１５、20番');
    await pressControl('Save');
    expect(screen.getByRole('radio', { name: 'My set 1, 16 poems' })).toBeChecked();
  });

  test.each(['7', '21-30'])('a new set of %s is not selected for karuta', async (rangesText) => {
    const { database } = await renderApp({ url: '/card-sets/edit?activity=karuta' });
    await fireEvent.changeText(screen.getByLabelText('Numbers'), rangesText);
    await pressControl('Save');
    expect(readSettings(database, CARD_SET_SELECTION).karuta).toBe('all');
  });

  test('deleting the selected set selects all poems, with a notice', async () => {
    await renderApp({ url, scenarios: ['unlocked', 'customCardSet'] });
    await pressControl('Edit Test range');
    await pressControl('Delete this set');
    await pressControl('Delete');
    expect(screen.getByText(/^The selected set was deleted/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'All poems, 100 poems' })).toBeChecked();
  });
});

describe('editor', () => {
  async function typeDraft(name: string, rangesText: string) {
    const app = await renderApp({ url: '/card-sets/edit' });
    await fireEvent.changeText(screen.getByLabelText('Name'), name);
    await fireEvent.changeText(screen.getByLabelText('Numbers'), rangesText);
    return app;
  }

  test('a tap on the grid edits the numbers of a stored set', async () => {
    const { database } = await renderApp({
      url: '/card-sets/edit?customId=1',
      scenarios: ['customCardSet'],
    });
    await fireEvent.changeText(screen.getByDisplayValue('1-15'), '1-4');
    await fireEvent.press(screen.getByLabelText('No. 3'));
    expect(screen.getByLabelText('Numbers')).toHaveDisplayValue('1-2, 4');
    await pressControl('Save');
    expect(readCustomCardSets(database)).toEqual([
      { id: 1, name: 'Test range', poemNumbers: [1, 2, 4] },
    ]);
  });

  test.each([
    ['Quiz', '1-15, 120', '“120” is outside 1 to 100.'],
    ['Quiz', '', 'Choose at least one poem.'],
    ['Second term final exam', '1', 'Use at most 20 characters.'],
  ])(
    'the name %j with the numbers %j is refused with "%s"',
    async (name, rangesText, expectedMessage) => {
      const { database } = await typeDraft(name, rangesText);
      await pressControl('Save');
      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(readCustomCardSets(database)).toEqual([]);
    },
  );

  test('an incomplete range is reported only once its field loses focus', async () => {
    await typeDraft('', '1-');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    await fireEvent(screen.getByLabelText('Numbers'), 'blur');
    expect(screen.getByRole('alert')).toHaveTextContent(
      '“1-” is not a number or a range like 1-15.',
    );
  });

  test('going back with unsaved edits asks first, and can keep them', async () => {
    await typeDraft('Quiz', '1-15');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Numbers')).toHaveDisplayValue('1-15');
  });

  test('discarding closes the editor and stores nothing', async () => {
    const { database } = await typeDraft('Quiz', '1-15');
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
    expect(readCustomCardSets(database)).toEqual([]);
  });

  test('a set whose selection fails to save is not stored', async () => {
    const { database, services } = await renderApp({ url: '/card-sets/edit?activity=karuta' });
    await fireEvent.changeText(screen.getByLabelText('Numbers'), '1-2');
    services.databaseFile.failWrite(1);
    await pressControl('Save');
    expect(readCustomCardSets(database)).toEqual([]);
  });

  test('a failed save stores the set once on retry', async () => {
    const { database, services } = await typeDraft(' Quiz ', '1-2');
    services.databaseFile.failWrite();
    await pressControl('Save');
    await pressControl('Try again');
    expect(readCustomCardSets(database)).toEqual([{ id: 1, name: 'Quiz', poemNumbers: [1, 2] }]);
  });
});

test.each([
  '/card-sets',
  '/card-sets?activity=lesson',
  '/card-sets/edit?customId=9',
  '/card-sets/edit?customId=x',
])('%s is not found', async (url) => {
  await renderApp({ url });
  expect(screen.getByText('This page was not found')).toBeOnTheScreen();
});
