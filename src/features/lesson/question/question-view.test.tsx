import { act, screen, within } from '@testing-library/react-native';

import { createSampleLessonScenario } from '../../../../dev/scenarios/lesson';
import type { Scenario } from '../../../../dev/scenarios/scenario';
import { setAppState } from '../../../../test/app-state';
import {
  answerCorrectly,
  getChoices,
  pressStudyControl,
  selectChoice,
} from '../../../../test/lesson';
import { advanceTime, pressControl, renderApp } from '../../../../test/render-app';
import { PHONE_WINDOW, UNFOLDED_WINDOW } from '../../../../test/window';
import { dumpDatabase } from '../../../../test/write-failures';
import { readDailyLog } from '../../../db/daily-logs';
import { readLatestLesson } from '../../../db/lessons';
import { writeSettings } from '../../../db/settings';
import type { QuestionType } from '../../../domain/lesson/lesson';
import { GENERAL_SETTINGS, type Settings } from '../../../domain/settings';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../ui/controls/double-tap-guard';
import { ANSWER_SAVE_DELAY_MS } from './use-pending-choice';

const CORRECT_CARD = /^わがころもでは/;
const SIMILAR_CARD = /^わがころもでに/;

/** Opens a lesson with one question about poem 1 and one about poem 2. */
function renderQuestion(
  type: QuestionType,
  { scenarios = [], window }: Parameters<typeof renderApp>[0] = {},
) {
  const lesson = createSampleLessonScenario({ type, poemNumbers: [1, 2] });
  return renderApp({ url: '/lesson', scenarios: [lesson, ...scenarios], window });
}

function createSettings(changes: Partial<Settings>): Scenario {
  return ({ database }) => writeSettings(database, GENERAL_SETTINGS, changes);
}

const failAudioLoading: Scenario = ({ services }) => services.audio.setLoadFailure(true);

function getMarkedChoice(text: string | RegExp) {
  return screen.getByRole('button', { value: { text } });
}

function isInPrompt(pattern: RegExp): boolean {
  const prompt = within(screen.getByTestId('question-prompt'));
  const texts = prompt.queryAllByText(pattern, { includeHiddenElements: true });
  return texts.length + prompt.queryAllByLabelText(pattern).length > 0;
}

describe.each([PHONE_WINDOW, UNFOLDED_WINDOW])('at width $width', (window) => {
  test.each([
    ['lowerVerse', /^あきのたの/, /わがころもで|koromode/],
    ['deciding', /^あきの$/, /かりほ|わがころもで|kario|koromode/],
    ['listening', /^Listen\./, /あきの|わがころもで|aki no|koromode/],
    ['upperVerse', /^わがころもでは/, /あきの|aki no/],
    ['author', /^あきのたの.*ぬれつつ$/, /天智|てんじ|Tenji/],
    ['meaning', /sleeves/, /あきの|わがころもで|aki no/],
  ] as const)('a %s prompt has its subject and not its answer', async (type, subject, answer) => {
    await renderQuestion(type, { window });
    expect([isInPrompt(subject), isInPrompt(answer)]).toEqual([true, false]);
  });
});

test.each([
  ['lowerVerse', 'わがころもでは つゆにぬれつつ'],
  ['upperVerse', 'あきのたの かりほのいおの とまをあらみ'],
  ['author', 'Emperor Tenji'],
] as const)('a %s choice is labeled only with what it shows', async (type, expectedName) => {
  await renderQuestion(type);
  expect(getChoices()[1]).toHaveAccessibleName(expectedName);
});

test('a correct answer is confirmed at once', async () => {
  const { services } = await renderQuestion('lowerVerse');
  await pressStudyControl(CORRECT_CARD);
  expect(screen.getByText('“akino” leads to “waga koromode wa”.')).toBeOnTheScreen();
  expect(services.haptics.playedEffects).toEqual(['success']);
});

test('a wrong answer marks the correct card and the selected one', async () => {
  await renderQuestion('lowerVerse');
  await pressStudyControl(SIMILAR_CARD);
  expect(getMarkedChoice('Correct')).toHaveAccessibleName(CORRECT_CARD);
  expect(getMarkedChoice('Your choice')).toHaveAccessibleName(SIMILAR_CARD);
});

test.each([
  [SIMILAR_CARD, 2],
  [/^おとめの/, 0],
])('the wrong card %s gets %d rings on the kana that differs', async (name, expectedCount) => {
  await renderQuestion('lowerVerse');
  await pressStudyControl(name);
  expect(screen.queryAllByTestId('kana-ring')).toHaveLength(expectedCount);
});

test('the cards follow the voicing-mark setting', async () => {
  await renderQuestion('lowerVerse', { scenarios: [createSettings({ noVoicingMarks: true })] });
  expect(getChoices()[1]).toHaveTextContent(/^わ か こ ろ も/);
});

test.each([
  ['the volume is 0', 'muted' as const],
  ['the voice is off', createSettings({ isVoiceEnabled: false })],
])('a listening question shows its verse when %s', async (_, scenario) => {
  const { services } = await renderQuestion('listening', { scenarios: [scenario] });
  expect(isInPrompt(/^あきのたの/)).toBe(true);
  expect(services.audio.getStartedClips()).toEqual([]);
});

test('muting is checked again for each question', async () => {
  const { database, services } = await renderQuestion('listening');
  await act(() => services.volume.setMediaVolume(0));
  await answerCorrectly(database, 1);
  expect(isInPrompt(/^はるすぎて/)).toBe(true);
});

test('a clip that fails to load is replaced by its text', async () => {
  await renderQuestion('listening', { scenarios: [failAudioLoading] });
  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be played/);
  expect(isInPrompt(/^あきのたの/)).toBe(true);
});

test('a question whose clip failed can be answered', async () => {
  await renderQuestion('listening', { scenarios: [failAudioLoading] });
  await screen.findByRole('alert');
  await pressStudyControl(CORRECT_CARD);
  expect(screen.getByText('Correct!')).toBeOnTheScreen();
});

test('the text of a failed clip stays while the clip plays again', async () => {
  const { services } = await renderQuestion('listening', { scenarios: [failAudioLoading] });
  await screen.findByRole('alert');
  services.audio.setLoadFailure(false);
  await pressStudyControl('Listen');
  expect(isInPrompt(/^あきのたの/)).toBe(true);
});

test('the error report hides the poem of an unanswered question', async () => {
  await renderQuestion('lowerVerse');
  await pressStudyControl('Report an error in this card');
  expect(screen.queryByText(/Emperor Tenji/)).toBeNull();
});

test('the error report shows the poem of an answered question', async () => {
  await renderQuestion('lowerVerse');
  await pressStudyControl(CORRECT_CARD);
  await pressStudyControl('Report an error in this card');
  expect(screen.getByText(/Emperor Tenji/)).toBeOnTheScreen();
});

test('Next during playback stops the clip', async () => {
  const { database, services } = await renderQuestion('author');
  await pressControl('Listen');
  await answerCorrectly(database, 1);
  expect(services.audio.getCurrentPlayback()?.getStatus()).toBe('stopped');
});

test('Next during playback plays only the clip of the next listening question', async () => {
  const { database, services } = await renderQuestion('listening');
  const firstPlayback = services.audio.getCurrentPlayback();
  await answerCorrectly(database, 1);
  await advanceTime(0);
  expect(services.audio.getStartedClips().at(-1)).toEqual({ kind: 'upper', poemNumber: 2 });
  expect(firstPlayback?.getStatus()).toBe('stopped');
  expect(services.audio.getCurrentPlayback()?.getStatus()).toBe('playing');
});

test('the next question has no mark or highlight', async () => {
  await renderQuestion('lowerVerse');
  await pressStudyControl(SIMILAR_CARD);
  expect(screen.queryAllByTestId(/deciding-box|kana-ring/)).toHaveLength(3);
  await pressStudyControl('Next');
  expect(screen.queryAllByTestId(/deciding-box|kana-ring/)).toEqual([]);
  expect(screen.queryByText(/Correct|Your choice/)).toBeNull();
});

test('the second tap of a double tap on a choice neither answers nor leaves the feedback', async () => {
  const { database } = await renderQuestion('lowerVerse');
  await pressStudyControl(CORRECT_CARD);
  await pressControl(CORRECT_CARD);
  await pressControl('Next');
  expect(screen.getByText('Correct!')).toBeOnTheScreen();
  expect(readDailyLog(database, '2026-11-18').answerCount).toBe(1);
});

test('the second tap of a double tap on Next does not answer the next question', async () => {
  const { database } = await renderQuestion('lowerVerse');
  await answerCorrectly(database, 1);
  await pressControl(SIMILAR_CARD);
  expect(readDailyLog(database, '2026-11-18').answerCount).toBe(1);
});

test('of two choices tapped in one frame, only the first is marked and saved', async () => {
  const { database } = await renderQuestion('lowerVerse');
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressControl(SIMILAR_CARD);
  await pressControl(CORRECT_CARD);
  expect(getMarkedChoice(/Correct|Your choice/)).toHaveAccessibleName(SIMILAR_CARD);
  await advanceTime(ANSWER_SAVE_DELAY_MS);
  expect(readLatestLesson(database)?.questions[0]?.selectedPoemNumber).toBe(15);
});

test('a failed write changes nothing, and its retry saves the answer', async () => {
  const { database, services } = await renderQuestion('lowerVerse');
  const expectedDump = dumpDatabase(database);
  services.databaseFile.failWrite(2);
  await pressStudyControl(CORRECT_CARD);
  expect(dumpDatabase(database)).toEqual(expectedDump);
  expect(screen.queryByText('Correct', { includeHiddenElements: true })).toBeNull();

  await pressControl('Try again');
  expect(screen.getByText('Correct!')).toBeOnTheScreen();
});

test('the response time excludes 30 s in the background', async () => {
  const { database } = await renderQuestion('lowerVerse');
  await setAppState('background');
  await advanceTime(30_000);
  await setAppState('active');
  await selectChoice(database, 'correct');
  expect(readLatestLesson(database)?.questions[0]?.responseTimeMs).toBeLessThan(400);
});
