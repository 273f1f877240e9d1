import { FormikProvider } from 'formik';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';

/**
 * Formik's context for some fields of a long form, which a key pressed in the others leaves as it
 * was. `sliceOf(form)` gives their values, errors and visits.
 */
export function FormPart({ form, sliceOf, children }) {
  const [shown, setShown] = useState(form);
  const stateOf = (some) => [sliceOf(some), some.submitCount, some.failure, some.errorText];
  if (!isEqual(stateOf(shown), stateOf(form))) setShown(form);
  return <FormikProvider value={shown}>{children}</FormikProvider>;
}
