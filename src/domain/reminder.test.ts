import { lightFormat } from 'date-fns/lightFormat';

import { buildReminderSchedule } from './reminder';

function formatSchedule(reminderTime: string, now: string, isGoalMetToday = false): string[] {
  return buildReminderSchedule(reminderTime, new Date(now), isGoalMetToday).map((time) =>
    lightFormat(time, 'yyyy-MM-dd HH:mm'),
  );
}

test('the schedule has 30 days and starts today', () => {
  const schedule = formatSchedule('19:30', '2026-12-18T09:00');
  expect(schedule).toHaveLength(30);
  expect([schedule[0], schedule[29]]).toEqual(['2026-12-18 19:30', '2027-01-16 19:30']);
});

test('the schedule starts tomorrow once the goal is met', () => {
  expect(formatSchedule('19:30', '2026-11-18T09:00', true)[0]).toBe('2026-11-19 19:30');
});

test.each(['19:29:58', '19:30:00', '23:59:59'])(
  'at %s, a reminder for 19:30 starts tomorrow',
  (time) => {
    expect(formatSchedule('19:30', `2026-11-18T${time}`)[0]).toBe('2026-11-19 19:30');
  },
);

test('a midnight that is 2 s away is skipped', () => {
  expect(formatSchedule('00:00', '2026-11-18T23:59:58')[0]).toBe('2026-11-20 00:00');
});

test('the local time is kept when daylight saving starts', () => {
  expect(formatSchedule('19:30', '2027-03-13T09:00').slice(0, 2)).toEqual([
    '2027-03-13 19:30',
    '2027-03-14 19:30',
  ]);
});

test('a time that daylight saving skips moves on that day only', () => {
  expect(formatSchedule('02:30', '2027-03-14T00:10').slice(0, 2)).toEqual([
    '2027-03-14 03:30',
    '2027-03-15 02:30',
  ]);
});

test('a time that daylight saving repeats is scheduled once', () => {
  expect(formatSchedule('01:30', '2026-11-01T00:10').slice(0, 2)).toEqual([
    '2026-11-01 01:30',
    '2026-11-02 01:30',
  ]);
});
