export const DEAL_PHASES = ['live', 'scheduled', 'ended'];

/** A deal is live from its start up to, but not at, its end. */
export function phaseAt({ startsAt, endsAt }, now) {
  if (now < new Date(startsAt)) return 'scheduled';
  return now < new Date(endsAt) ? 'live' : 'ended';
}
