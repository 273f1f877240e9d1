// A web page that arrives with no drawing is of a deferred screen. Imported straight after Expo,
// this lets the second script download while the first is still being run.
import { arrivedUndrawn } from '../../platform/firstScreen';

// The screen asks again, and explains a failure.
if (arrivedUndrawn()) import('./parts').catch(() => {});
