import { addCalendarDays, type CalendarDate } from '../calendar-date';

export interface DailyLog {
  date: CalendarDate;
  answerCount: number;
  correctCount: number;
  goalMet: boolean;
}

export function createEmptyDailyLog(date: CalendarDate): DailyLog {
  return { date, answerCount: 0, correctCount: 0, goalMet: false };
}

/** `goalMet` stays true when `dailyGoal` is raised later on the same day. */
export function applyDailyGoal(log: DailyLog, dailyGoal: number): DailyLog {
  return { ...log, goalMet: log.goalMet || log.answerCount >= dailyGoal };
}

export function addAnswerToLog(log: DailyLog, isCorrect: boolean, dailyGoal: number): DailyLog {
  const answerCount = log.answerCount + 1;
  const correctCount = log.correctCount + (isCorrect ? 1 : 0);
  return applyDailyGoal({ ...log, answerCount, correctCount }, dailyGoal);
}

/** The streak counts back from today once today's goal is met, and from yesterday until then. */
export function getStreakEndDate(todayLog: DailyLog): CalendarDate {
  return todayLog.goalMet ? todayLog.date : addCalendarDays(todayLog.date, -1);
}

export function getGoalFraction({ answerCount, goalMet }: DailyLog, dailyGoal: number): number {
  return goalMet ? 1 : answerCount / dailyGoal;
}
