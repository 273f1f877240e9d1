import { DETAIL_NAMES } from '@lukluk/domain/quotes/lineDetails';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

/** Where the schema and the server report a fault. Extras count on from the requested lines. */
const pathOf = (index, field) => `lines.${index}.${field}`;

const FIELDS = ['covers', 'qty', 'unitPriceVt', ...DETAIL_NAMES];

/** What the server held against a reply stands until the next edit. */
const faultsOf = ({ errors, failure, values }) => ({
  ...(failure?.values === values && failure.error.details?.fields),
  ...errors,
});

/** By line, the words for each faulty field that the user has left or tried to send. */
export function lineErrors(form) {
  const errors = {};
  for (const [path, fault] of Object.entries(faultsOf(form))) {
    const [list, index, field] = path.split('.');
    if (list !== 'lines' || !(form.submitCount > 0 || form.touched.lines?.[index]?.[field]))
      continue;
    const name = FIELDS.includes(field) ? field : 'item';
    errors[index] = { ...errors[index], [name]: form.errorText(fault) };
  }
  return errors;
}

/** Keeps hold of the lines' inputs, to move the focus among them. Its functions never change. */
export function useLineInputs(form) {
  const { isSubmitting, submitCount, setFieldTouched } = form;
  const inputs = useRef({});
  const [due, setDue] = useState(null);
  useEffect(() => {
    due
      ?.map((path) => inputs.current[path])
      .find(Boolean)
      ?.focus();
  }, [due]);

  // A fault may be far down a long reply.
  const focusFirstFault = useEffectEvent(() =>
    inputs.current[Object.keys(faultsOf(form))[0]]?.focus(),
  );
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusFirstFault();
  }, [submitCount, isSubmitting]);

  return useMemo(
    () => ({
      register(index, field, input) {
        inputs.current[pathOf(index, field)] = input;
      },
      leave: (index, field) => setFieldTouched(pathOf(index, field), true, false),
      /** Goes to the first of `fields` that the line has once it is drawn again. */
      focusSoon: (index, ...fields) => setDue(fields.map((field) => pathOf(index, field))),
      /** Goes up (-1) or down (1) a column, past unavailable lines. */
      focusNext(index, field, step) {
        const inputAt = (line, name) => inputs.current[pathOf(line, name)];
        let next = index + step;
        while (inputAt(next, 'more') && !inputAt(next, field)) next += step;
        (inputAt(next, field) ?? inputAt(next, 'newItem'))?.focus();
      },
    }),
    [setFieldTouched],
  );
}
