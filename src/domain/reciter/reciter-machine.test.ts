import { startReciter } from '../../../test/reciter-actor';
import { getVisiblePoemNumber } from './reading';

describe('controls', () => {
  test('previous on card 3 reads card 2 and keeps 3 cards read', () => {
    const reciter = startReciter({ autoAdvanceSeconds: 5 });
    reciter.playUntilClip('099-upper');
    reciter.actor.send({ type: 'previous' });
    expect(reciter.getSession()).toMatchObject({ cardIndex: 1, readCount: 3 });
    expect(reciter.playUntilStop().slice(0, 2)).toEqual(['silence-500', '005-upper']);
  });

  test.each(['previous', 'play'] as const)('%s does not disturb the first card', (type) => {
    const reciter = startReciter();
    reciter.playUntilClip('017-upper');
    reciter.actor.send({ type });
    expect(reciter.playUntilStop()).toEqual(['silence-850', '017-lower']);
  });

  test.each([1, 2])('next sent %i times during a verse plays only the next card', (tapCount) => {
    const reciter = startReciter();
    reciter.playUntilClip('017-upper');
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) reciter.actor.send({ type: 'next' });
    expect(reciter.playUntilStop()).toEqual([
      'silence-500',
      '005-upper',
      'silence-850',
      '005-lower',
    ]);
  });

  test('next on the last card finishes and stops the audio', () => {
    const reciter = startReciter({}, [17]);
    reciter.playUntilClip('017-upper');
    reciter.actor.send({ type: 'next' });
    expect(reciter.getSession().state).toBe('finished');
    expect(reciter.playUntilStop()).toEqual([]);
  });

  test.each([
    ['standard', ['silence-500', '005-upper', 'silence-850', '005-lower']],
    ['competition', ['silence-500', '017-lower', 'silence-850', '005-upper']],
  ] as const)('repeat reads the whole step of the %s order', (readingOrder, expected) => {
    const reciter = startReciter({ readingOrder });
    reciter.playUntilStop();
    reciter.actor.send({ type: 'next' });
    reciter.playUntilStop();
    reciter.actor.send({ type: 'repeat' });
    expect(reciter.playUntilStop()).toEqual(expected);
  });

  test('the lower verse that announces a card does not reveal it', () => {
    const reciter = startReciter({ readingOrder: 'competition', autoAdvanceSeconds: 5 });
    reciter.playUntilClip('silence-850');
    expect(reciter.getSession()).toMatchObject({ cardIndex: 1, readCount: 1 });
    expect(getVisiblePoemNumber(reciter.actor.getSnapshot().context)).toBe(17);
  });
});

describe('interruptions', () => {
  test.each([
    ['silence-500', '017-upper'],
    ['017-upper', '017-upper'],
    ['silence-850', '017-lower'],
    ['017-lower', '017-lower'],
    ['silence-5000', '005-upper'],
  ])('a call during %s pauses, and play continues with %s', (clipName, expectedClipName) => {
    const reciter = startReciter({ autoAdvanceSeconds: 5 });
    reciter.playUntilClip(clipName);
    reciter.audio.interruptPlayback();
    expect(reciter.playUntilStop()).toEqual([]);
    expect(reciter.getStatus()).toBe('paused');
    reciter.actor.send({ type: 'play' });
    expect(reciter.playUntilStop().slice(0, 2)).toEqual(['silence-500', expectedClipName]);
  });

  test('follows a resume from the lock screen', () => {
    const reciter = startReciter();
    reciter.playUntilClip('017-upper');
    reciter.actor.send({ type: 'pause' });
    reciter.audio.getCurrentPlayback()?.resume();
    expect(reciter.getStatus()).toBe('reading');
  });

  test('pauses when another sound starts', () => {
    const reciter = startReciter();
    reciter.playUntilClip('017-upper');
    reciter.audio.play([{ kind: 'upper', poemNumber: 1 }]);
    expect(reciter.playUntilStop()).toEqual(['001-upper']);
    expect(reciter.getStatus()).toBe('paused');
  });
});

describe('the start date', () => {
  test('is set when the first clip plays', () => {
    const reciter = startReciter();
    expect(reciter.getSession()).toMatchObject({ startDate: null, state: 'ready' });
    reciter.playUntilClip('silence-500');
    expect(reciter.getSession()).toMatchObject({ startDate: '2026-11-18', state: 'reading' });
  });

  test('stays null when the audio fails to load', () => {
    const reciter = startReciter();
    reciter.audio.setLoadFailure(true);
    reciter.playUntilStop();
    expect(reciter.getStatus()).toBe('failed');
    expect(reciter.getSession()).toMatchObject({ startDate: null, readCount: 0 });
  });
});

describe('changing options while paused', () => {
  test.each([
    ['restarts an interrupted card', '005-lower', { readsLowerTwice: true }, '005-upper'],
    ['keeps an ended card ended', 'silence-5000', { readsLowerTwice: true }, '005-upper'],
    ['adds the prefatory poem on card 1', '017-upper', { readsPreface: true }, '000-upper'],
    ['enters the competition order', '005-upper', { readingOrder: 'competition' }, '017-lower'],
  ] as const)('%s', (_, clipName, changes, expectedClipName) => {
    const reciter = startReciter({ autoAdvanceSeconds: 5 });
    reciter.playUntilClip(clipName);
    reciter.actor.send({ type: 'pause' });
    reciter.actor.send({ type: 'changeOptions', changes });
    reciter.actor.send({ type: 'play' });
    expect(reciter.playUntilStop().slice(0, 2)).toEqual(['silence-500', expectedClipName]);
  });

  test('moves to card 1 when the prefatory poem is turned off during it', () => {
    const reciter = startReciter({ readsPreface: true });
    reciter.playUntilClip('000-upper');
    reciter.actor.send({ type: 'changeOptions', changes: { readsPreface: false } });
    expect(reciter.getSession()).toMatchObject({ cardIndex: 0, readCount: 0 });
  });

  test.each([0, 5] as const)(
    'moves to card 1 when the prefatory poem is turned off after it, with auto-advance %i',
    (autoAdvanceSeconds) => {
      const reciter = startReciter({ readsPreface: true, autoAdvanceSeconds });
      reciter.playUntilClip('000-lower');
      jest.advanceTimersToNextTimer();
      reciter.actor.send({ type: 'changeOptions', changes: { readsPreface: false } });
      reciter.actor.send({ type: 'play' });
      expect(reciter.playUntilStop().slice(0, 2)).toEqual(['silence-500', '017-upper']);
    },
  );

  test('moves to the last card when the competition order ends during its final verse', () => {
    const reciter = startReciter({ readingOrder: 'competition', autoAdvanceSeconds: 5 });
    reciter.playUntilClip('099-lower');
    reciter.actor.send({ type: 'changeOptions', changes: { readingOrder: 'standard' } });
    expect(reciter.getSession()).toMatchObject({ cardIndex: 2, readCount: 3 });
  });
});
