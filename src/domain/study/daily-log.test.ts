import { addAnswerToLog, applyDailyGoal } from './daily-log';

const LOG = { date: '2026-11-18', answerCount: 9, correctCount: 9, goalMet: false };

test('a wrong answer counts toward the goal', () => {
  expect(addAnswerToLog(LOG, false, 10)).toMatchObject({ correctCount: 9, goalMet: true });
});

test('the goal is unmet below its answer count', () => {
  expect(addAnswerToLog(LOG, true, 20).goalMet).toBe(false);
});

test('raising the goal keeps a met goal met', () => {
  expect(applyDailyGoal({ ...LOG, answerCount: 10, goalMet: true }, 50).goalMet).toBe(true);
});
