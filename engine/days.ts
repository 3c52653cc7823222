/** A local calendar date, as days since 1 January 1970. Travel and clock changes never move it. */
export type Day = number;
export type AnswersByDay = Record<Day, number>;

/** An unbroken run of days played. */
export interface DayRun {
  lastDay: Day;
  length: number;
}

export const DAY_MS = 86_400_000;
const CHART_DAYS = 14;

export const localDayOf = (date: Date): Day =>
  Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;

export function countDays(counts: AnswersByDay, answers: readonly { day: Day }[]): AnswersByDay {
  const next = { ...counts };
  for (const { day } of answers) next[day] = (next[day] ?? 0) + 1;
  return next;
}

/** Looks ahead as well, since a player who has flown west may already have played tomorrow. */
export function runAround(counts: AnswersByDay, day: Day): DayRun {
  let [firstDay, lastDay] = [day, day];
  while (counts[firstDay - 1]) firstDay--;
  while (counts[lastDay + 1]) lastDay++;
  return { lastDay, length: lastDay - firstDay + 1 };
}

export const dayStreak = (run: DayRun, today: Day) => (run.lastDay >= today - 1 ? run.length : 0);

export function recentDays(counts: AnswersByDay, today: Day) {
  const lastDay = counts[today + 1] ? today + 1 : today;
  return Array.from({ length: CHART_DAYS }, (_, index) => {
    const day = lastDay - CHART_DAYS + 1 + index;
    return { day, answers: counts[day] ?? 0 };
  });
}
