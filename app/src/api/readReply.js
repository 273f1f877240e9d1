// An installed app outlives the server that it was built with, so it must bear what was added since.
import { UNKNOWN_VALUE } from '@lukluk/domain/api/appVersion';
import { needsNewerApp, unreadableReply } from './failures';

const valueAt = (body, path) => path.reduce((value, key) => value[key], body);

const isIndex = (key) => typeof key === 'number';

const isNewKind = ({ code, path }, body) =>
  code.startsWith('invalid_union') && valueAt(body, path) !== undefined;

const isNewValue = ({ code, path }, body) =>
  code === 'invalid_enum_value' && typeof valueAt(body, path) === 'string';

/**
 * Checks a reply against its schema. An enum value that this version does not know becomes
 * UNKNOWN_VALUE, or is left out of a list of such values. So is a list's item that holds an unknown
 * member of a union. Any other difference refuses the reply.
 */
export function readReply(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  if (!error.issues.every((issue) => isNewValue(issue, body) || isNewKind(issue, body))) {
    throw unreadableReply();
  }

  const leftOut = [];
  for (const issue of error.issues) {
    const { path } = issue;
    if (isNewValue(issue, body) && !isIndex(path.at(-1))) {
      valueAt(body, path.slice(0, -1))[path.at(-1)] = UNKNOWN_VALUE;
    } else {
      const depth = path.findLastIndex(isIndex);
      if (depth === -1) throw needsNewerApp();
      const list = valueAt(body, path.slice(0, depth));
      leftOut.push({ list, item: list[path[depth]] });
    }
  }
  for (const { list, item } of leftOut) {
    if (list.includes(item)) list.splice(list.indexOf(item), 1);
  }
  return body;
}
