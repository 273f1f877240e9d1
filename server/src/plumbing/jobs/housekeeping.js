/**
 * Runs each of `sweeps`, as `sweep(db, now)`, once an hour. They delete rows that have expired, which
 * already count for nothing: this only frees their space.
 */
export const housekeepingLane = ({ db, clock }, sweeps) => ({
  concurrency: 1,
  crontab: '17 * * * * deleteExpired',
  tasks: {
    async deleteExpired() {
      for (const sweep of sweeps) await sweep(db, clock.now());
    },
  },
});
