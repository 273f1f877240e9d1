import mapValues from 'lodash/mapValues.js';

// 03:40 in Vanuatu.
const NIGHTLY = '40 16 * * *';

/**
 * Runs each of `sweeps`, as `sweep(db, now)`, once an hour. They delete rows that have expired, which
 * already count for nothing: this only frees their space. Each of the `nightly` chores is a task of
 * its own, and runs as `chore(services, now)`.
 */
export function housekeepingLane(services, sweeps, nightly) {
  const { db, clock } = services;
  const nightlyLines = Object.keys(nightly).map((task) => `${NIGHTLY} ${task}`);
  return {
    concurrency: 1,
    crontab: ['17 * * * * deleteExpired', ...nightlyLines].join('\n'),
    tasks: {
      ...mapValues(nightly, (chore) => () => chore(services, clock.now())),
      async deleteExpired() {
        for (const sweep of sweeps) await sweep(db, clock.now());
      },
    },
  };
}
