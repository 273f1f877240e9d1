import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { differ, mergeEdits, withFields } from './mergeEdits';

/** Returns a function that submits the form once it has been drawn with its new values. */
function useResubmit({ isSubmitting, submitForm }) {
  const isDue = useRef(false);
  useEffect(() => {
    if (!isDue.current || isSubmitting) return;
    isDue.current = false;
    submitForm();
  });
  return () => {
    isDue.current = true;
  };
}

/** Carries a form's edits over to a newer version, and keeps track of what the user must decide. */
export function useMerging(formik, traits, { reviewsMerges }) {
  const client = useQueryClient();
  const resubmit = useResubmit(formik);
  const [pause, setPause] = useState(null);
  const { values, initialValues, status } = formik;
  // Typing the other value settles a dispute too.
  const disputes = status.disputes.filter((paths) => differ(paths, values, initialValues));

  function startFrom(theirs, mine, newStatus) {
    formik.resetForm({ values: theirs, status: newStatus });
    formik.setValues(mine);
  }

  /** Puts an Edit into the form, on top of `theirs`. */
  function rebase(
    { base, values: mine, unconfirmed, disputes: earlier, ...rest },
    theirs,
    version,
  ) {
    const merged = mergeEdits({ base, mine, theirs, unconfirmed }, traits.of);
    const byField = new Map([...earlier, ...merged.disputes].map((paths) => [paths[0], paths]));
    startFrom(theirs, merged.values, {
      ...rest,
      version,
      unconfirmed: [],
      disputes: [...byField.values()],
    });
    return merged;
  }

  return {
    /** Why a save has stopped: 'disputes', or 'review' of the merged values. */
    pause,
    setPause,
    disputes,
    isAsking: pause !== null && disputes.length > 0,
    startFrom,
    resubmit,

    /** Takes a draft, which may lack newer fields. Those of 1.0.0 have only values and a version. */
    restore({ values: kept, base: keptBase, ...keptStatus }) {
      const [mine, base] = [kept, keptBase].map((some) => ({ ...initialValues, ...some }));
      const restored = { ...status, ...keptStatus };
      const isBehind = status.version !== undefined && restored.version !== status.version;
      if (!isBehind) startFrom(base, mine, restored);
      else
        rebase(
          { ...restored, values: mine, base: keptBase && base },
          initialValues,
          status.version,
        );
    },

    /** After a save was refused as stale. What was typed since the press is not sent unseen. */
    catchUp(edit, theirs, version, { wasTypedIn }) {
      const merged = rebase(edit, theirs, version);
      const needsReview = wasTypedIn || (reviewsMerges && merged.values !== edit.values);
      // The other value may name something that is not loaded yet, such as a new category.
      if (needsReview || merged.disputes.length > 0) client.invalidateQueries();
      if (needsReview) setPause('review');
      else resubmit();
    },

    /** Decides `decided`, some of the disputes, for 'mine' or 'theirs'. */
    settle(decided, side) {
      const left = disputes.filter((paths) => !decided.includes(paths));
      formik.setStatus({ ...status, disputes: left });
      if (side === 'theirs') formik.setValues(withFields(values, decided.flat(), initialValues));
      if (left.length > 0) return;
      if (side === 'mine') resubmit();
      else setPause('review');
    },
  };
}
