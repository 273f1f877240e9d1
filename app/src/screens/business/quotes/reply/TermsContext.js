import { FormikProvider } from 'formik';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import { useState } from 'react';

const butLines = (byPath) => omitBy(byPath, (value, path) => /^(lines|extras)/.test(path));

const termsIn = ({ values, errors, touched, submitCount, failure }) => [
  [values, errors, touched].map(butLines),
  values.extras.length,
  submitCount,
  failure,
];

/** Formik's context, for the fields below the lines. A key pressed in a line leaves it as it was. */
export function TermsContext({ form, children }) {
  const [shown, setShown] = useState(form);
  if (!isEqual(termsIn(shown), termsIn(form))) setShown(form);
  return <FormikProvider value={shown}>{children}</FormikProvider>;
}
