// Reads what a change did to one of tables.js. `r` is the record, and `t` the row as it is today.
import sql, { join, raw } from 'sql-template-tag';

export const isRecordOf = (change, { name }) =>
  sql`r.change_id = ${change.id} and r.table_name = ${name}`;

export const isRecordedRow = ({ key }) =>
  join(
    key.map((column, at) => raw(`t.${column} = r.key[${at + 1}]`)),
    ' and ',
  );

/** The columns in which `t` is not as `recorded`. Most rows have none, and need not become JSON. */
export const columnsUnlike = (recorded) => sql`
  case when jsonb_populate_record(t, ${recorded}) = t then '{}'
    else differing_columns(${recorded}, to_jsonb(t)) end`;

/** The columns of `t` that a machine's translation wrote, which is no one's edit. */
function translatedColumns({ rules }) {
  const names = rules
    .filter(({ isText }) => isText)
    .flatMap(({ columns: [text, mark] }) =>
      [text, mark].map((column) => `case when t.${mark} is not null then '${column}' end`),
    );
  return raw(`array[${names}]::text[]`);
}

/** Deletes the rows that a change made, but not those that have been edited or used since. */
export async function removeNewRows(tx, change, table) {
  const { count } = await tx.row(sql`
    with removed as (
      delete from ${raw(table.name)} t using changed_rows r
      where ${isRecordOf(change, table)} and ${isRecordedRow(table)} and r.before is null
        and r.after is not null
        and ${columnsUnlike(sql`r.after`)} <@ ${translatedColumns(table)}
        and (${table.isInUse ?? sql`false`}) is false
      returning 1
    ) select count(*)::int from removed`);
  return count;
}

/** After an undo: how many `fields` are not as they were before the change, and `newRows` stay. */
export function countKept(tx, change, table) {
  const fieldOf = Object.fromEntries(
    table.rules.flatMap(({ columns }) => columns.map((column) => [column, columns[0]])),
  );
  return tx.row(sql`
    select count(*) filter (where before is null and not is_gone)::int as new_rows,
      coalesce(sum(
        case when is_gone then 1 when differing <> '{}' then (
          select count(distinct coalesce(${fieldOf}::jsonb ->> name, name)) from unnest(differing) name
        ) end
      ) filter (where before is not null), 0) as fields
    from (
      select before, t is null as is_gone,
        ${columnsUnlike(sql`before - bookkeeping_columns()`)} as differing
      from changed_rows r left join ${raw(table.name)} t on ${isRecordedRow(table)}
      where ${isRecordOf(change, table)} offset 0
    ) compared`);
}
