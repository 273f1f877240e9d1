import { randomBytes } from 'node:crypto';

/** 128 bits, without capitals or punctuation: a link must outlive `mendLink`. */
export const newToken = () => randomBytes(16).toString('hex');

/** For a reply that anyone with its token may read, but that no cache or search engine may keep. */
export const keepUnlisted = (response) =>
  response.set({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
