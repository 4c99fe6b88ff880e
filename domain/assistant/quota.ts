import { DAY_MS } from '../time';

export const FREE_DAILY_QUESTION_LIMIT = 10;
export const PREMIUM_DAILY_QUESTION_LIMIT = 100;

export interface AssistantQuota {
  remainingQuestionCount: number;
}

/** The next midnight UTC, when every daily counter starts again. */
export function getQuotaResetTime(now: number): number {
  return now - (now % DAY_MS) + DAY_MS;
}
