// A carrier puts a whole town behind one IP address, so the limits on those only stop floods. The
// limits on an e-mail address or a number are what stop guessing; signing in clears them.
const HOUR = 3600;
const DAY = 24 * HOUR;

export const CODES_PER_IP = { name: 'codes-ip', times: 3000, perSeconds: HOUR };
export const GUESSES_PER_IP = { name: 'guesses-ip', times: 6000, perSeconds: HOUR };

export const CODES_PER_SUBJECT = { name: 'codes', times: 10, perSeconds: HOUR };
export const CODE_GUESSES_PER_SUBJECT = { name: 'code-guesses', times: 15, perSeconds: HOUR };
export const PASSWORD_GUESSES_PER_EMAIL = { name: 'passwords', times: 10, perSeconds: HOUR / 4 };

// The operator pays for each text message, so nothing clears these.
export const TEXTS_PER_NUMBER = { name: 'texts-number', times: 20, perSeconds: DAY };
export const TEXTS_PER_USER = { name: 'texts-user', times: 10, perSeconds: DAY };
export const TEXTS_PER_IP = { name: 'texts-ip', times: 300, perSeconds: HOUR };
