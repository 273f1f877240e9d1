const isGiven = (value) => value !== undefined && value !== null && value !== '';

/** A call's `query` as it travels. Blanks are left out, and a list repeats its name. */
export const queryStringOf = (query = {}) =>
  new URLSearchParams(
    Object.entries(query).flatMap(([name, values]) =>
      [values]
        .flat()
        .filter(isGiven)
        .map((value) => [name, value instanceof Date ? value.toISOString() : String(value)]),
    ),
  ).toString();
