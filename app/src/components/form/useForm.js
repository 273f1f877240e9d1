import { fieldFaults } from '@lukluk/domain/validation/fieldFaults';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useErrorText } from '../../i18n/errorText';
import { useDraft } from './useDraft';

/** Takes fresher values from the server, but never over what is being typed. */
function useFreshValues({ dirty, resetForm }, values, version) {
  const fresh = JSON.stringify([values, version]);
  const taken = useRef(fresh);
  useEffect(() => {
    if (dirty || taken.current === fresh) return;
    taken.current = fresh;
    resetForm({ values, status: { version } });
  }, [dirty, fresh, resetForm, values, version]);
}

/**
 * A formik form that a domain schema validates. Hand the result to <Form> and <SubmitButton>.
 *
 * @param {object} options
 * @param {object} options.schema zod schema of the input
 * @param {object} options.initialValues plain JSON, as the fields hold it
 * @param {Function} options.onSubmit `(input, values)`: gets the parsed input, with the `version`
 *   that the edit started from. It returns the saved object, or throws.
 * @param {Function} [options.toInput] turns the fields' values into what the schema reads
 * @param {number} [options.version] of the object that `initialValues` came from
 * @param {string} [options.draftKey] under which unsaved edits are kept on the device
 * @param {string} [options.namespace] whose `errors` are tried first
 */
export function useForm({
  schema,
  initialValues,
  onSubmit,
  toInput = (values) => values,
  version,
  draftKey,
  namespace,
}) {
  const [failure, setFailure] = useState(null);

  function validate(values) {
    const { error } = schema.safeParse(toInput(values));
    return error ? fieldFaults(error) : {};
  }

  async function save(values, { resetForm, setValues }) {
    const startedFrom = formik.status.version;
    const input = schema.parse(toInput(values));
    setFailure(null);
    try {
      const versioned = startedFrom === undefined ? input : { ...input, version: startedFrom };
      const saved = await onSubmit(versioned, values);
      const typedMeanwhile = latestValues.current;
      const savedVersion = version === undefined ? undefined : (saved?.version ?? startedFrom);
      draft.discard();
      resetForm({ values, status: { version: savedVersion } });
      setValues(typedMeanwhile);
    } catch (error) {
      setFailure({ error, values });
    }
  }

  const formik = useFormik({
    initialValues,
    initialStatus: { version },
    validate,
    // Formik's own check ends a tick later, and so draws the form twice for each key.
    validateOnChange: false,
    onSubmit: save,
  });
  const latestValues = useRef(formik.values);
  const draft = useDraft(draftKey, formik);
  useFreshValues(formik, initialValues, version);
  useEffect(() => {
    const { values, initialValues: resetValues, setErrors } = formik;
    const wasEdited = values !== latestValues.current && values !== resetValues;
    latestValues.current = values;
    if (wasEdited) setErrors(validate(values));
  });

  return {
    ...formik,
    draft,
    failure,
    clearFailure: () => setFailure(null),
    errorText: useErrorText(namespace),
  };
}
