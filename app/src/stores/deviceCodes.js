import { CODE_DIGITS } from '@lukluk/domain/accounts/schemas';
import { persistedStore } from './persistedStore';

/**
 * `deviceKey` ties the codes that this device asks for to it, so that no stranger can use them up.
 * `digits` is the length of the latest one. Both must outlast a reload while the code is fetched.
 */
export const useDeviceCodes = persistedStore({ name: 'deviceCodes', version: 1 }, () => ({
  deviceKey: null,
  digits: CODE_DIGITS,
}));

export const useIsCodeLong = () => useDeviceCodes(({ digits }) => digits > CODE_DIGITS);
