import { tooManyRequests } from '@lukluk/domain/api/problem';
import pLimit from 'p-limit';

// A job that waits holds its input in memory.
const MOST_JOBS_OF_A_USER = 8;
const MOST_JOBS = 32;
const RETRY_SECONDS = 30;

/**
 * Shares out `places`. A user has one job running or in the common queue, and their next joins the
 * back of it. Long jobs never take the last place. Gives `({ userId, isLong }, job)`.
 */
export function createTurns(places) {
  const inPlace = pLimit(places);
  const amongLongJobs = pLimit(places - 1);
  const users = new Map();
  let jobs = 0;

  return async ({ userId, isLong }, job) => {
    const user = users.get(userId) ?? { oneAtATime: pLimit(1), jobs: 0 };
    if (user.jobs >= MOST_JOBS_OF_A_USER || jobs >= MOST_JOBS) throw tooManyRequests(RETRY_SECONDS);
    users.set(userId, user);
    user.jobs++;
    jobs++;
    try {
      return await user.oneAtATime(() => (isLong ? amongLongJobs(inPlace, job) : inPlace(job)));
    } finally {
      jobs--;
      if (--user.jobs === 0) users.delete(userId);
    }
  };
}
