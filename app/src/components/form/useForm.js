import { fieldFaults } from '@lukluk/domain/validation/fieldFaults';
import { useFormik } from 'formik';
import { useEffect, useMemo, useRef, useState } from 'react';
import { isRefusal } from '../../api/failures';
import { useErrorText } from '../../i18n/errorText';
import { randomKey } from '../../services/once';
import { useTraitsRecord } from './fieldTraits';
import { isSameValue } from './mergeEdits';
import { useDraft } from './useDraft';
import { useMerging } from './useMerging';

/**
 * @typedef {object} Edit what a draft keeps. All but the first two are formik's `status`.
 * @property {object} values
 * @property {object} [base] the values that it started from
 * @property {number} [version] of the object that those came from
 * @property {string[][]} disputes the fields that someone else changed too, until the user decides
 * @property {object[]} unconfirmed values that were sent and got no reply
 * @property {string} [idempotencyKey] under which a new object is created
 * @property {string} [createdId] of that object, once a try with a lost reply is found to have made it
 */

const statusAt = (version, more) => ({ version, disputes: [], unconfirmed: [], ...more });

/** Takes fresher values from the server, but never over what is being typed, or was saved since. */
function useFreshValues({ dirty, status, resetForm }, values, version) {
  const fresh = useMemo(() => JSON.stringify([values, version]), [values, version]);
  const taken = useRef(fresh);
  // A version need not count up, so the later of two is the one that the form met last.
  const met = useRef(new Set());
  useEffect(() => {
    const order = [...met.current.add(version).add(status.version)];
    const isOlder = order.indexOf(version) < order.indexOf(status.version);
    if (dirty || isOlder || taken.current === fresh) return;
    taken.current = fresh;
    met.current.clear();
    resetForm({ values, status: statusAt(version, { idempotencyKey: status.idempotencyKey }) });
  });
}

/**
 * A formik form that a domain schema validates. Hand the result to <Form> and <SubmitButton>.
 *
 * @param {object} options
 * @param {object} options.schema zod schema of the input
 * @param {object} options.initialValues plain JSON, as the fields hold it
 * @param {Function} options.onSubmit `(input, values)`: hands the parsed input, whole, to the api.
 *   It returns the saved object, or throws.
 * @param {Function} [options.toInput] `(values, base)`: what the schema reads
 * @param {number} [options.version] of the object that `initialValues` came from
 * @param {Function} [options.valuesOf] the fields' values for a saved object. With it, the form
 *   joins its edits with someone else's or, with no `version`, amends what a lost try created.
 * @param {boolean} [options.sendsAll] fields, and not only the edited ones, as with no `version`
 * @param {boolean} [options.reviewsMerges] shows someone else's changes before it saves with them
 * @param {boolean} [options.isLong] too much to draw between two keys
 * @param {string} [options.draftKey] under which unsaved edits are kept on the device
 * @param {string} [options.namespace] whose `errors` are tried first
 */
export function useForm({
  schema,
  initialValues,
  onSubmit,
  toInput = (values) => values,
  version,
  valuesOf,
  sendsAll = version === undefined,
  reviewsMerges = false,
  isLong = false,
  draftKey,
  namespace,
}) {
  const isNew = version === undefined;
  const newStatus = () => statusAt(undefined, valuesOf && { idempotencyKey: randomKey() });
  const [initialStatus] = useState(() => (isNew ? newStatus() : statusAt(version)));
  const [failure, setFailure] = useState(null);
  // By field: `{ isSending, failedCount, retry, remove }`, while it has a picture that is not stored.
  const [uploads, setUploads] = useState({});
  const traits = useTraitsRecord();

  function validate(values) {
    const { error } = schema.safeParse(toInput(values, formik.initialValues));
    return error ? fieldFaults(error) : {};
  }

  function inputOf({ values, base, unconfirmed, version, idempotencyKey, createdId }) {
    const [given, ...maybeSaved] = [values, base, ...unconfirmed].map((some) =>
      toInput(some, base),
    );
    const isEdited = (name) => maybeSaved.some((saved) => !isSameValue(given[name], saved[name]));
    const isSent = ([name]) => (sendsAll && !createdId) || isEdited(name);
    return Object.fromEntries([
      ...Object.entries(schema.parse(given)).filter(isSent),
      ...Object.entries({ version, idempotencyKey, createdId }).filter(
        ([, value]) => value !== undefined,
      ),
    ]);
  }

  /** Goes on from a refusal that the form can mend by itself, and shows any other failure. */
  function recover(error, edit) {
    const { current, firstReply } = error.details ?? {};
    const values = latestValues.current;
    if (valuesOf && error.code === 'stale_version') {
      merging.catchUp({ ...edit, values }, valuesOf(current), current.version, {
        wasTypedIn: values !== edit.values,
      });
    } else if (edit.idempotencyKey && firstReply) {
      merging.startFrom(
        valuesOf(firstReply),
        values,
        statusAt(firstReply.version, { createdId: firstReply.id }),
      );
      merging.resubmit();
    } else if (edit.createdId && error.code === 'not_found') {
      merging.startFrom(initialValues, values, newStatus());
      merging.resubmit();
    } else {
      if (isRefusal(error)) formik.setStatus(formik.status);
      setFailure({ error, values: edit.values });
    }
  }

  async function save(values, { resetForm, setStatus, setValues }) {
    const { status, initialValues: base } = formik;
    const edit = { ...status, base, values };
    const isDisputed = merging.disputes.length > 0;
    setFailure(null);
    merging.setPause(isDisputed ? 'disputes' : null);
    if (isDisputed || Object.values(uploads).some(Boolean)) return;

    if (status.version !== undefined || !sendsAll) {
      setStatus({ ...status, unconfirmed: [...new Set([...status.unconfirmed, values])] });
    }
    try {
      const saved = await onSubmit(inputOf(edit), values);
      const typedMeanwhile = latestValues.current;
      draft.discard();
      resetForm({
        values,
        status: isNew ? newStatus() : statusAt(saved?.version ?? status.version),
      });
      setValues(typedMeanwhile);
    } catch (error) {
      recover(error, edit);
    }
  }

  const formik = useFormik({
    initialValues,
    initialStatus,
    // The last key may not be drawn yet when Enter submits. By the next tick it is.
    validate: () => Promise.resolve().then(() => validate(latestValues.current)),
    // Formik's own check ends a tick later, and so draws the form twice for each key.
    validateOnChange: false,
    onSubmit: save,
  });
  const latestValues = useRef(formik.values);
  const merging = useMerging(formik, traits, { reviewsMerges });
  const draft = useDraft(draftKey, formik, merging.restore);
  useFreshValues(formik, initialValues, version);
  useEffect(() => {
    const { values, initialValues: resetValues, setErrors } = formik;
    const wasEdited = values !== latestValues.current && values !== resetValues;
    latestValues.current = values;
    if (wasEdited) setErrors(validate(values));
  });

  return {
    ...formik,
    isLong,
    draft,
    merging,
    traits,
    uploads: Object.values(uploads).filter(Boolean),
    setUploads,
    failure,
    clearFailure: () => setFailure(null),
    errorText: useErrorText(namespace),
  };
}
