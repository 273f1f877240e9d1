import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replyTimeText } from '@lukluk/domain/quotes/waiting';

test('a reply time is told roughly, and not at all without one', () => {
  const told = [null, 0, 70, 130, 900, 4000].map((replyMinutes) =>
    replyTimeText('en', { replyMinutes }),
  );
  assert.deepEqual(told, [
    '',
    'replies within an hour',
    'replies in about an hour',
    'replies in about 2 hours',
    'replies within a day',
    'replies in about 3 days',
  ]);
});
