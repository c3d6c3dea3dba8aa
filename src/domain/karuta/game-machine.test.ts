import { startTestMachine } from '../../../test/karuta-simulation';

type TestMachine = ReturnType<typeof startTestMachine>;

function advanceToResponseTime(machine: TestMachine, responseTimeMs: number): void {
  machine.advanceReadingTo(machine.getGame().reading.decidingTimeMs + responseTimeMs);
}

function getDeadlineMs(machine: TestMachine): number {
  return Number(machine.getGame().reading.deadlineMs);
}

describe('the flow', () => {
  test('starts the first reading after a countdown of 3 s', () => {
    const { audio } = startTestMachine();
    jest.advanceTimersByTime(2999);
    expect(audio.getCurrentPlayback()).toBeUndefined();
    jest.advanceTimersByTime(1);
    expect(audio.getCurrentPlayback()).toBeDefined();
  });

  test('waits for a touch after the lower verse', () => {
    const { actor } = startTestMachine();
    jest.advanceTimersByTime(600_000);
    expect(actor.getSnapshot().value).toEqual({ running: 'reading' });
  });

  test('stops the audio after a take', () => {
    const machine = startTestMachine();
    machine.advanceReadingTo(1000);
    machine.touchCard();
    jest.advanceTimersByTime(50);
    expect(machine.audio.getCurrentPlayback()?.getStatus()).toBe('stopped');
  });

  test('preloads the next reading before it starts', () => {
    const machine = startTestMachine();
    machine.advanceReadingTo(1000);
    machine.touchCard();
    jest.advanceTimersByTime(1000);
    expect(machine.actor.getSnapshot().value).toEqual({ running: 'dealing' });
    expect(machine.audio.getPreloadedClips()).toBe(machine.getGame().reading.clips);
  });

  test('stops the audio when the game is abandoned', () => {
    const machine = startTestMachine();
    machine.advanceReadingTo(1000);
    machine.actor.stop();
    expect(machine.audio.getCurrentPlayback()?.getStatus()).toBe('stopped');
  });
});

describe('the response time', () => {
  test.each<[string, Parameters<typeof startTestMachine>[0], (machine: TestMachine) => void]>([
    ['during the clip', {}, () => {}],
    ['after the clip', { mode: 'drill' }, () => {}],
    ['with the voice off', { isVoiceEnabled: false }, () => {}],
    ['with a clip that loads 500 ms late', {}, ({ audio }) => audio.setLoadDelayMs(500)],
    ['with a clip that fails to load', {}, ({ audio }) => audio.setLoadFailure(true)],
  ])('counts from the deciding syllables %s', (_, options, configureDevice) => {
    const machine = startTestMachine(options);
    configureDevice(machine);
    advanceToResponseTime(machine, 2400);
    machine.touchCard();
    expect(machine.getOutcome()).toMatchObject({ kind: 'take', responseTimeMs: 2400 });
  });

  test('excludes the time that a touch waits for a busy JavaScript thread', () => {
    const machine = startTestMachine();
    advanceToResponseTime(machine, 1030);
    machine.touchCard(0, 80);
    expect(machine.getOutcome()).toMatchObject({ kind: 'take', responseTimeMs: 950 });
  });

  test('is 0 for a take before the deciding syllables end', () => {
    const machine = startTestMachine({ mode: 'drill' });
    advanceToResponseTime(machine, -100);
    machine.touchCard();
    expect(machine.getOutcome()).toMatchObject({ kind: 'take', responseTimeMs: 0 });
  });

  test.each([
    ['during the clip', {}],
    ['after the clip', { mode: 'drill' }],
    ['with the voice off', { isVoiceEnabled: false }],
    ['in a match', { opponent: 'cat' }],
  ] as const)('excludes a pause of 30 s %s', (_, options) => {
    const machine = startTestMachine(options);
    advanceToResponseTime(machine, 1000);
    machine.actor.send({ type: 'pause' });
    jest.advanceTimersByTime(30_000);
    machine.actor.send({ type: 'resume' });
    jest.advanceTimersByTime(1000);
    machine.touchCard();
    expect(machine.getOutcome()).toMatchObject({ kind: 'take', responseTimeMs: 1000 });
  });
});

describe('a resumed game', () => {
  function resumeReading(): TestMachine {
    const machine = startTestMachine();
    machine.advanceReadingTo(1000);
    machine.actor.send({ type: 'pause' });
    machine.actor.send({ type: 'resume' });
    return machine;
  }

  test.each([
    [999, 'paused'],
    [1001, 'playing'],
  ])('after %i ms has audio that is %s', (delayMs, expectedStatus) => {
    const { audio } = resumeReading();
    jest.advanceTimersByTime(delayMs);
    expect(audio.getCurrentPlayback()?.getStatus()).toBe(expectedStatus);
  });

  test('ignores the second tap of a double tap', () => {
    const machine = resumeReading();
    jest.advanceTimersByTime(300);
    machine.touchCard(1);
    expect(machine.getOutcome()).toBeNull();
  });

  test('can be paused again before the audio continues', () => {
    const { actor } = resumeReading();
    actor.send({ type: 'pause' });
    jest.advanceTimersByTime(5000);
    expect(actor.getSnapshot().value).toBe('paused');
  });
});

describe('the feedback on a take under competition rules', () => {
  test('is brief when the deciding syllables are unchanged', () => {
    const machine = startTestMachine({ isCompetition: true, poemNumbers: [17, 18] });
    jest.advanceTimersByTime(30_000);
    machine.touchCard();
    jest.advanceTimersByTime(750);
    expect(machine.actor.getSnapshot().value).toEqual({ running: 'collecting' });
  });

  test('is longer when they have shortened', () => {
    const machine = startTestMachine({ isCompetition: true, poemNumbers: [65, 74] });
    jest.advanceTimersByTime(30_000);
    machine.touchCard();
    jest.advanceTimersByTime(1700);
    expect(machine.actor.getSnapshot().value).toEqual({ running: 'feedback' });
  });
});

describe('the audio', () => {
  test('pauses the game when it is interrupted', () => {
    const machine = startTestMachine();
    machine.advanceReadingTo(1000);
    machine.audio.interruptPlayback();
    expect(machine.actor.getSnapshot().value).toBe('paused');
  });

  test('does not play with the voice off', () => {
    const machine = startTestMachine({ isVoiceEnabled: false });
    machine.advanceReadingTo(1000);
    expect(machine.audio.getStartedClips()).toEqual([]);
  });
});

describe('the opponent', () => {
  test('waits for a clip that loads late', () => {
    const machine = startTestMachine({ opponent: 'master' });
    machine.audio.setLoadDelayMs(3000);
    machine.advanceReadingTo(getDeadlineMs(machine) + 49);
    expect(machine.getOutcome()).toBeNull();
    jest.advanceTimersByTime(1);
    expect(machine.getOutcome()?.kind).toBe('opponentTake');
  });

  test('still takes when the audio fails', () => {
    const machine = startTestMachine({ opponent: 'cat' });
    machine.audio.setLoadFailure(true);
    machine.advanceReadingTo(getDeadlineMs(machine) + 50);
    expect(machine.getOutcome()?.kind).toBe('opponentTake');
  });

  test.each([
    [-1, false],
    [0, true],
  ])(
    'and a touch %i ms from its take yield one take, with byOpponent %s',
    (offsetMs, byOpponent) => {
      const machine = startTestMachine({ opponent: 'cat' });
      machine.advanceReadingTo(getDeadlineMs(machine) + offsetMs);
      machine.touchCard();
      jest.advanceTimersByTime(500);
      expect(machine.getGame().takes).toMatchObject([{ byOpponent, fault: false }]);
    },
  );

  test('loses to an earlier touch that arrives after its time', () => {
    const machine = startTestMachine({ opponent: 'cat' });
    machine.advanceReadingTo(getDeadlineMs(machine) + 30);
    machine.touchCard(0, 40);
    expect(machine.getOutcome()?.kind).toBe('take');
  });

  test('beats a later touch although its timer has not fired', () => {
    const machine = startTestMachine({ opponent: 'cat' });
    machine.advanceReadingTo(getDeadlineMs(machine) - 1);
    jest.setSystemTime(Date.now() + 1);
    machine.touchCard();
    expect(machine.getOutcome()?.kind).toBe('opponentTake');
  });
});

describe('a touch', () => {
  test.each([
    [[0, 1], false],
    [[1, 0], true],
  ])('by two fingers at the slot offsets %j counts once, with fault %s', (slotOffsets, fault) => {
    const machine = startTestMachine();
    machine.advanceReadingTo(1000);
    slotOffsets.forEach((slotOffset) => machine.touchCard(slotOffset));
    jest.advanceTimersByTime(500);
    expect(machine.getGame().takes).toMatchObject([{ fault }]);
  });

  test('between two readings is ignored', () => {
    const machine = startTestMachine();
    machine.advanceReadingTo(1000);
    do {
      machine.touchCard();
      jest.advanceTimersByTime(10);
    } while (!machine.actor.getSnapshot().matches({ running: 'reading' }));
    expect(machine.getGame().takes).toHaveLength(1);
  });

  test('while the clip loads is ignored', () => {
    const machine = startTestMachine();
    machine.audio.setLoadDelayMs(500);
    jest.advanceTimersByTime(3400);
    machine.touchCard();
    expect(machine.getOutcome()).toBeNull();
  });

  test('during a pause is ignored', () => {
    const machine = startTestMachine();
    machine.advanceReadingTo(1000);
    machine.actor.send({ type: 'pause' });
    machine.touchCard();
    expect(machine.getOutcome()).toBeNull();
  });
});
