import omitBy from 'lodash/omitBy';
import { FormPart } from '../../../../components/form';

const butLines = (byPath) => omitBy(byPath, (value, path) => /^(lines|extras)/.test(path));

const termsIn = ({ values, errors, touched }) => [
  [values, errors, touched].map(butLines),
  values.extras.length,
];

/** For the fields below the lines. */
export const TermsContext = (props) => <FormPart sliceOf={termsIn} {...props} />;
