// A carrier puts a whole town behind one IP address, so the limits on those only stop floods. The
// limits on an e-mail address or a number are what stop guessing; signing in clears them.
const HOUR = 3600;
const DAY = 24 * HOUR;

export const CODES_PER_IP = { name: 'codes-ip', times: 3000, perSeconds: HOUR };
export const GUESSES_PER_IP = { name: 'guesses-ip', times: 6000, perSeconds: HOUR };

// Each pair is for one address or number: from one IP address, and from all of them.
export const CODES = {
  fromOne: { name: 'codes-from', times: 10, perSeconds: HOUR },
  fromAll: { name: 'codes', times: 30, perSeconds: HOUR },
};
// The owner may share the guesser's IP address, so a burst of wrong codes leaves room for theirs.
export const SHORT_CODE_GUESSES = {
  fromOne: { name: 'code-guesses-from', times: 30, perSeconds: 6 * HOUR },
  fromAll: { name: 'code-guesses', times: 45, perSeconds: 6 * HOUR },
};
// More than three IP addresses can make. Their tries have the odds of five guesses at six digits.
export const LONG_CODE_REQUESTS = { name: 'long-codes', times: 10_000, perSeconds: HOUR };

export const EMAIL_CODES_PER_USER = { name: 'email-codes', times: 20, perSeconds: DAY };
export const PASSWORD_GUESSES_PER_EMAIL = { name: 'passwords', times: 10, perSeconds: HOUR / 4 };

// The operator pays for each text message, so nothing clears these.
export const TEXTS_PER_NUMBER = { name: 'texts-number', times: 20, perSeconds: DAY };
export const TEXTS_PER_USER = { name: 'texts-user', times: 10, perSeconds: DAY };
// A code that is entered gives its text back. So one IP address cannot waste all of a day's texts.
export const UNUSED_TEXTS_PER_IP = { name: 'texts-ip', times: 300, perSeconds: DAY };
