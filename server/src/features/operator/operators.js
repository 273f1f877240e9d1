/** An account has an address only once a code sent there has been entered. */
export const isOperator = ({ operatorEmails }, { email }) => operatorEmails.includes(email);

/** Where users write to the operator. Operators' own addresses are never shown. */
export const contactAddress = ({ contactEmail, mailFrom }) =>
  contactEmail ?? /[^\s<]+@[^\s>]+/.exec(mailFrom)[0];
