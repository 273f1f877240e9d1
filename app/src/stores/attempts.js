import { privateStore } from './privateStore';

/**
 * @typedef {object} Attempt a try at creating something, whose outcome is not known
 * @property {string} key its Idempotency-Key
 * @property {object} [request] the body, where it is to be sent again as it was
 * @property {number} [expiresAt] after which the same call counts as a new one
 */

const useAttempts = privateStore({ name: 'attempts', version: 1 }, { attempts: [] });

const isCurrent = ({ expiresAt = Infinity }) => expiresAt > Date.now();

const named = ({ attempts }, name) =>
  attempts.find((attempt) => attempt.name === name && isCurrent(attempt));

export const useAttempt = (name) => useAttempts((state) => named(state, name));

export const findAttempt = (name) => named(useAttempts.getState(), name);

/** The promise resolves once the attempt is stored. */
export const keepAttempt = (name, attempt) =>
  useAttempts.setState(({ attempts }) => ({
    attempts: [
      ...attempts.filter((other) => other.name !== name && isCurrent(other)),
      { ...attempt, name },
    ],
  }));

export const dropAttempts = (key, owner) =>
  useAttempts.setState(
    ({ attempts }) => ({ attempts: attempts.filter((attempt) => attempt.key !== key) }),
    owner,
  );
