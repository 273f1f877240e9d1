// What shoppers and owners call. The signed-in user is no operator.
import { getContact, getWorkload, sendReport } from '@lukluk/domain/operator/endpoints';

export const operatorHandlers = () => [
  [getContact, () => ({ email: 'hello@lukluk.test' })],
  [getWorkload, () => ({ waiting: null })],
  [sendReport, () => ({ id: '1' })],
];
