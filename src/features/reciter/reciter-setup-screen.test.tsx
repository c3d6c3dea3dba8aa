import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createCardSetSelectionScenario } from '../../../dev/scenarios/card-set';
import { createReciterScenario } from '../../../dev/scenarios/reciter';
import { advanceToClip, expectHeading } from '../../../test/reciter-screens';
import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { readReciterSession } from '../../db/reciter-sessions';

describe('setup', () => {
  test('starts with the prefatory poem by default', async () => {
    await renderApp({ url: '/reciter' });
    await pressControl('Start reading');
    expectHeading('Prefatory poem');
  });

  test('recites a set of locked poems for a free user', async () => {
    const { database } = await renderApp({
      url: '/reciter',
      scenarios: [createCardSetSelectionScenario('syllable-1')],
    });
    await pressControl('Start reading');
    expect(new Set(readReciterSession(database)?.poemNumbers)).toEqual(
      new Set([18, 22, 57, 70, 77, 81, 87]),
    );
  });

  test('cannot start an empty set', async () => {
    await renderApp({ url: '/reciter', scenarios: ['missedCardSet'] });
    expect(screen.getByText('This card set has no poems.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start reading' })).toBeDisabled();
  });

  test('replaces a deleted set with all poems', async () => {
    const { database } = await renderApp({ url: '/reciter', scenarios: ['reciterDeletedSet'] });
    expect(screen.getByText(/The selected set was deleted/)).toBeOnTheScreen();
    await pressControl('Start reading');
    expect(readReciterSession(database)?.poemNumbers).toHaveLength(100);
  });

  test('keeps an unfinished session when starting over is canceled', async () => {
    await renderApp({ url: '/reciter', scenarios: ['reciterAtCard23', 'unlocked'] });
    await pressControl('Start a new reading');
    expectHeading('Start over?');
    await pressControl('Cancel');
    expect(screen.getByText('Card 23 of 100')).toBeOnTheScreen();
  });
});

describe('the daily limit', () => {
  test('leads to Unlock', async () => {
    await renderApp({ url: '/reciter', scenarios: ['reciterFinished'] });
    const navigate = jest.spyOn(router, 'navigate');
    await pressControl('Start reading');
    await pressControl('Unlock unlimited readings');
    expect(navigate).toHaveBeenLastCalledWith('/unlock');
  });

  test.each([
    [[], 'Reciter Setup'],
    [['reciterFinished' as const], 'That was the last card'],
  ])('a link starts no reading with the records %j', async (scenarios, expectedHeading) => {
    const { services } = await renderApp({ url: '/reciter/play?autoplay=true', scenarios });
    await advanceTime(1000);
    expectHeading(expectedHeading);
    expect(services.audio.getStartedClips()).toEqual([]);
  });

  test('is not used by resuming the session of an earlier day', async () => {
    const scenario = createReciterScenario(23, { startDate: '2026-11-17' });
    const { services } = await renderApp({ url: '/reciter', scenarios: [scenario] });
    await pressControl('Resume');
    await advanceToClip(services.audio, '057-upper');
    await pressControl('Close');
    await pressControl('Start a new reading');
    expectHeading('Start over?');
  });

  test('is not used until audio that failed is retried', async () => {
    const { services, database } = await renderApp({ url: '/reciter' });
    services.audio.setLoadFailure(true);
    await pressControl('Start reading');
    await advanceTime(1000);
    expect(screen.getByRole('alert')).toHaveTextContent(/The audio did not play/);
    expect(readReciterSession(database)?.startDate).toBeNull();

    services.audio.setLoadFailure(false);
    await pressControl('Try again');
    await advanceToClip(services.audio, '000-upper');
    expect(readReciterSession(database)?.startDate).toBe('2026-11-18');
  });
});
