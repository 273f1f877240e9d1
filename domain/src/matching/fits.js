/**
 * How well a product fits an item, from the best. Sizes and numbers agree in the first two, but a
 * likely one has a word that may make it another thing. Only a sure one is ever preselected.
 */
export const FITS = ['sure', 'likely', 'possible', 'other_size'];

export const isCloseFit = (match) => match?.fit === 'sure' || match?.fit === 'likely';

/** Whether a difference is that the two names are of different things. */
export const isOtherThing = ({ kind, wanted, offered }) => kind === 'thing' && wanted && offered;

export const isOfSize = ({ kind }) => kind === 'size' || kind === 'pack';

/** How many of the items a stockist seems to have. */
export const countStocked = ({ matches }) => matches.filter(([best]) => isCloseFit(best)).length;
