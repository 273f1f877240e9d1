import pg from 'pg';

/** The database cannot be reached, as opposed to having refused a statement. */
export class DatabaseUnavailable extends Error {
  constructor(cause) {
    super(`PostgreSQL cannot be reached: ${cause.message || cause.code}`, { cause });
  }
}

/** A wait for a connection or a lock passed its limit, or its caller left. */
export class WaitEnded extends DatabaseUnavailable {
  message = `A wait for PostgreSQL was ended: ${this.cause.message}`;
}

const LOCK_TIMEOUT = '55P03';
const CANCELLED = '57014';

export function explainFailure(error) {
  if ([LOCK_TIMEOUT, CANCELLED].includes(error.code)) return new WaitEnded(error);
  const brokeConnection = !(error instanceof pg.DatabaseError) || /^(08|57P)/.test(error.code);
  return brokeConnection ? new DatabaseUnavailable(error) : error;
}
