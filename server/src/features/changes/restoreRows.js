// Puts back the rows of one table that a change edited or deleted. They are first drafted in the
// temporary table `wanted`, where the rules of tables.js can judge them all at once.
import sql, { join, raw } from 'sql-template-tag';
import { columnsUnlike, isRecordedRow, isRecordOf } from './changedRows.js';

const listOf = (columns, prefix = '') => join(columns.map((column) => raw(`${prefix}"${column}"`)));

const isSameRow = ({ key }) => sql`(${listOf(key, 't.')}) = (${listOf(key, 'w.')})`;

const differIn = (columns) =>
  sql`(${listOf(columns, 't.')}) is distinct from (${listOf(columns, 'w.')})`;

/** The table's columns that the change `edited`, and those that it kept of rows it `deleted`. */
const readRecordedColumns = (tx, change, table) =>
  tx.row(sql`
    with records as not materialized (select * from changed_rows r where ${isRecordOf(change, table)}),
      present as (select attname::text from pg_attribute where attrelid = ${table.name}::regclass)
    select
      array(table present) as present,
      array(
        table present intersect select jsonb_object_keys(before) from records where after is not null
      ) as edited,
      array(
        table present intersect select jsonb_object_keys(
          (select before from records where before is not null and after is null limit 1))
      ) as deleted`);

async function draft(tx, change, table) {
  await tx.rows(sql`
    select count(*) from (
      select from changed_rows r join ${raw(table.name)} t on ${isRecordedRow(table)}
      where ${isRecordOf(change, table)} for no key update of t
    ) locked`);
  await tx.rows(sql`
    create temporary table wanted as
    select restored.*, edited_since, r.after is null as was_deleted
    from changed_rows r
    left join ${raw(table.name)} t on ${isRecordedRow(table)}
    cross join lateral (select ${columnsUnlike(sql`r.after`)} as edited_since offset 0) compared
    cross join jsonb_populate_record(t, r.before - edited_since) restored
    where ${isRecordOf(change, table)} and r.before is not null and (r.after is null) = (t is null)`);
  await tx.rows(sql`alter table wanted add primary key (${listOf(table.key)})`);
  if (table.mend) await tx.rows(table.mend(change));
}

/** Leaves a rule's columns as they are today, wherever they cannot go back. */
async function applyRule(tx, change, table, rule) {
  const { columns, isBlocked, isUnique } = rule;
  const { count } = await tx.row(sql`
    with blocked as (
      select ${listOf(table.key, 'w.')}, ${listOf(columns, 't.')}
      from wanted w left join ${raw(table.name)} t on ${isSameRow(table)}
      where case when ${differIn(columns)}
        then w.edited_since && ${columns} or ${isBlocked?.(change) ?? sql`false`} end
    ), kept as (
      update wanted w set (${listOf(columns)}) = row(${listOf(columns, 't.')})
      from blocked t where ${isSameRow(table)}
    ) select count(*)::int from blocked`);
  // A row that keeps its value may block another that was to have it.
  if (isUnique && count > 0) await applyRule(tx, change, table, rule);
}

/** A unique index is checked row by row, so values that change hands are first given up. */
const release = (tx, table, { columns }) =>
  tx.rows(sql`
    update ${raw(table.name)} t set ${join(columns.map((column) => raw(`${column} = null`)))}
    from wanted w
    where ${isSameRow(table)} and (${listOf(columns, 't.')}) is not null and ${differIn(columns)}`);

/** A form that was opened before the undo must find its version out of date. */
const stampsAt = (now) => ({ version: sql`w.version + 1`, updated_at: sql`${now}::timestamptz` });

const valuesOf = (columns, stamps) =>
  join(columns.map((column) => stamps[column] ?? listOf([column], 'w.')));

export async function restoreRows(tx, change, table, now) {
  const { present, edited, deleted } = await readRecordedColumns(tx, change, table);
  if (edited.length + deleted.length === 0) return;
  const rulesOn = (written) =>
    table.rules.filter(({ columns }) => columns.some((column) => written.includes(column)));
  const stamps = stampsAt(now);

  await draft(tx, change, table);
  for (const rule of rulesOn([...edited, ...deleted])) await applyRule(tx, change, table, rule);
  for (const rule of rulesOn(edited)) if (rule.isUnique) await release(tx, table, rule);
  if (edited.length > 0) {
    const written = [...edited, ...rulesOn(edited).flatMap((rule) => rule.columns)];
    const columns = present.filter((column) => written.includes(column) || column in stamps);
    await tx.rows(sql`
      update ${raw(table.name)} t set (${listOf(columns)}) = row(${valuesOf(columns, stamps)})
      from wanted w where ${isSameRow(table)}`);
  }
  if (deleted.length > 0) {
    await tx.rows(sql`
      insert into ${raw(table.name)} (${listOf(deleted)}) overriding system value
      select ${valuesOf(deleted, stamps)} from wanted w where was_deleted
      order by ${table.orderOfInserts ?? listOf(table.key)}`);
  }
  await tx.rows(sql`drop table wanted`);
}
