import { staleVersion } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';
import { assignments } from './fragments.js';

/**
 * The assignments of an edit to `current`, which the caller has locked. An edit that started from
 * an older version is refused.
 */
export function versionedChanges(current, { version = current.version, ...changes }) {
  if (version !== current.version) throw staleVersion(current);
  return assignments({ ...changes, version: sql`version + 1` });
}
