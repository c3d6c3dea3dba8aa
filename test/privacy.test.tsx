import { fireEvent, screen } from '@testing-library/react-native';

import { createGameScenario, SAMPLE_CARDS } from '../dev/scenarios/monk-flip';
import type { Scenario } from '../dev/scenarios/scenario';
import { FLIP_COOLDOWN_MS } from '../src/domain/monk-flip/turn-machine';
import { advanceToResponseTime, SOLO_URL, touchCard } from './karuta-screens';
import { answerCorrectly, completeLearnCards } from './lesson';
import { advanceToClip } from './reciter-screens';
import { advanceTime, pressControl, renderApp } from './render-app';

const requestSpy = jest.fn();

/** Replaces the network APIs, and the service methods whose production adapters make requests. */
const interceptRequests: Scenario = ({ services }) => {
  requestSpy.mockClear();
  Object.assign(globalThis, {
    fetch: requestSpy,
    XMLHttpRequest: requestSpy,
    WebSocket: requestSpy,
  });
  Object.assign(services.purchase, {
    fetchProduct: requestSpy,
    purchase: requestSpy,
    restore: requestSpy,
  });
  Object.assign(services.feedback, { compose: requestSpy, send: requestSpy });
};

test('Learn and a lesson make no request', async () => {
  const { database } = await renderApp({ url: '/learn/course-1', scenarios: [interceptRequests] });
  await completeLearnCards(5);
  await answerCorrectly(database, 10);
  expect(screen.getByRole('img', { name: '10 of 10 correct' })).toBeOnTheScreen();
  expect(requestSpy).not.toHaveBeenCalled();
});

test('a karuta take makes no request', async () => {
  const app = await renderApp({ url: SOLO_URL, scenarios: [interceptRequests] });
  await touchCard(await advanceToResponseTime(app, 0));
  expect(screen.getByText('+100 pts')).toBeOnTheScreen();
  expect(requestSpy).not.toHaveBeenCalled();
});

test('a monk-flip turn makes no request', async () => {
  const gameScenario = createGameScenario({ handCounts: [4, 6], topCards: [SAMPLE_CARDS.monk] });
  await renderApp({ url: '/monk-flip/play', scenarios: [interceptRequests, gameScenario] });
  await pressControl('Flip');
  await advanceTime(FLIP_COOLDOWN_MS);
  expect(screen.getByText('A monk! Put 5 cards on the pile.')).toBeOnTheScreen();
  expect(requestSpy).not.toHaveBeenCalled();
});

test('a recitation makes no request', async () => {
  const { services } = await renderApp({ url: '/reciter', scenarios: [interceptRequests] });
  await pressControl('5 s', 'radio');
  await pressControl('Start reading');
  await advanceToClip(services.audio, 'silence-5000');
  await advanceTime(5000);
  expect(screen.getByRole('heading', { name: 'Card 1 of 100' })).toBeOnTheScreen();
  expect(requestSpy).not.toHaveBeenCalled();
});

test('feedback from a user with study records carries none of them', async () => {
  const { services } = await renderApp({
    url: '/feedback?poemNumber=1',
    scenarios: ['reviewsDue'],
  });
  const composeSpy = jest.spyOn(services.feedback, 'compose');
  await fireEvent.changeText(screen.getByLabelText('Details'), 'A typo.');
  await pressControl('Send by email');
  expect(composeSpy).toHaveBeenCalledWith({
    kind: 'cardError',
    poemNumber: 1,
    topics: [],
    text: 'A typo.',
    appVersion: services.appInfo.version,
  });
});
