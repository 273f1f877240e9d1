import { jobLanes } from '@lukluk/server/features/index';

/** Runs one of the tasks that the server runs by the clock. */
export const runChore = ({ services }, name) =>
  jobLanes(services)
    .find(({ tasks }) => name in tasks)
    .tasks[name]();

export const passDays = ({ clock }, days) =>
  clock.runFrom(clock.now().getTime() + days * 86_400_000);
