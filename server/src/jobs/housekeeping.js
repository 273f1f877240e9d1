import sql from 'sql-template-tag';

/** Deletes rows that have expired. They already count for nothing; this only frees their space. */
export const housekeepingLane = ({ db, clock }) => ({
  concurrency: 1,
  crontab: '17 * * * * deleteExpired',
  tasks: {
    async deleteExpired() {
      await db.rows(sql`delete from sessions where expires_at < ${clock.now()}`);
      await db.rows(sql`delete from one_time_codes where expires_at < ${clock.now()}`);
      await db.rows(sql`delete from rate_limits where expire < ${Date.now()}`);
    },
  },
});
