import { z } from 'zod/v3';

/**
 * One way in which an offered name differs from the wanted one, in the words of each. A side is null
 * where its name is silent. A `pack` is how much one gets, and a `size` how big the thing is.
 */
export const differenceShape = z.object({
  kind: z.enum(['thing', 'word', 'size', 'pack']),
  wanted: z.string().nullable(),
  offered: z.string().nullable(),
});
