import { getIn, useFormikContext } from 'formik';
import { useCallback } from 'react';
import { useFieldTraits } from './fieldTraits';

/** What the server held against a field stands until that field is changed. */
function serverFault(failure, name, value) {
  const fault = failure?.error.details?.fields?.[name];
  return fault && getIn(failure.values, name) === value ? fault : undefined;
}

/**
 * Joins a control to the field at a dotted path, such as 'lines.3.qty'. `error` is in words.
 * The control that shows the field gives its FieldTraits.
 */
export function useFormField(name, traits) {
  const form = useFormikContext();
  useFieldTraits(form, name, traits);
  const { setFieldValue, setFieldTouched } = form;
  const value = getIn(form.values, name);
  const isVisited = form.submitCount > 0 || getIn(form.touched, name);
  const fault = (isVisited && form.errors[name]) || serverFault(form.failure, name, value);
  return {
    value,
    error: fault ? form.errorText(fault) : undefined,
    onChange: useCallback((next) => setFieldValue(name, next), [name, setFieldValue]),
    onBlur: useCallback(() => setFieldTouched(name, true, false), [name, setFieldTouched]),
  };
}
