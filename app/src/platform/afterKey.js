/** Does the `work` that a key causes, once that key shows. A phone's own field shows it at once. */
export const afterKeyShows = (work) => work();
