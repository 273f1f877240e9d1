import mapValues from 'lodash/mapValues.js';

// 03:40 in Vanuatu.
const NIGHTLY = '40 16 * * *';
const FREQUENT = '*/10 * * * *';

const linesAt = (schedule, chores) => Object.keys(chores).map((task) => `${schedule} ${task}`);

/**
 * Runs each of `sweeps`, as `sweep(db, now)`, once an hour. They delete rows that have expired, which
 * already count for nothing. Each of the `nightly` and `frequent` chores is a task of its own, and
 * runs as `chore(services, now)`.
 */
export function housekeepingLane(services, sweeps, { nightly, frequent }) {
  const { db, clock } = services;
  const choreLines = [...linesAt(NIGHTLY, nightly), ...linesAt(FREQUENT, frequent)];
  return {
    concurrency: 1,
    crontab: ['17 * * * * deleteExpired', ...choreLines].join('\n'),
    tasks: {
      ...mapValues({ ...nightly, ...frequent }, (chore) => () => chore(services, clock.now())),
      async deleteExpired() {
        for (const sweep of sweeps) await sweep(db, clock.now());
      },
    },
  };
}
