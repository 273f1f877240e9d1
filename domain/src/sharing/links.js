/** Where a shop's catalog is on the web. It is printed in QR codes, so it must never move. */
export const shopPath = ({ slug }) => `/shops/${slug}`;

export const productPath = ({ id }) => `/products/${id}`;

export const dealPath = ({ id }) => `/deals/${id}`;

/** A link as it is read out or typed. */
export const withoutScheme = (link) => link.replace(/^https?:\/\//, '');
