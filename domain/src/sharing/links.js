/** Where a shop's catalog is on the web. It is printed in QR codes, so it must never move. */
export const shopPath = ({ slug }) => `/shops/${slug}`;

export const productPath = ({ id }) => `/products/${id}`;

export const dealPath = ({ id }) => `/deals/${id}`;

/** The page of a quotation or comparison that its shopper has shared. */
export const sharedPath = ({ token }) => `/shared/${token}`;

/** A link as it is read out or typed. */
export const withoutScheme = (link) => link.replace(/^https?:\/\//, '');
