import { DETAIL_NAMES } from '@lukluk/domain/quotes/lineDetails';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

/** Where the schema and the server report a fault. Extras count on from the requested lines. */
const pathOf = (index, field) => `lines.${index}.${field}`;

const FIELDS = ['covers', 'qty', 'unitPriceVt', ...DETAIL_NAMES];

/** What the server held against a reply stands until the next edit. */
const faultsOf = ({ errors, failure, values }) => ({
  ...(failure?.values === values && failure.error.details?.fields),
  ...errors,
});

/** By line, the fault of each field that the user has left or tried to send. */
function lineFaults(form) {
  const faults = {};
  for (const [path, fault] of Object.entries(faultsOf(form))) {
    const [list, index, field] = path.split('.');
    if (list !== 'lines' || !(form.submitCount > 0 || form.touched.lines?.[index]?.[field]))
      continue;
    const name = FIELDS.includes(field) ? field : 'item';
    faults[index] = { ...faults[index], [name]: fault };
  }
  return faults;
}

/** A line's faults stay the same object while they say the same, so that it is not drawn again. */
export function useLineFaults(form) {
  const [shown, setShown] = useState({});
  const faults = replaceEqualDeep(shown, lineFaults(form));
  if (faults !== shown) setShown(faults);
  return faults;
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
