/** The code in the latest message that an outbox holds for an address or a number. */
export const codeSentTo = (outbox, address) =>
  outbox.messages
    .filter(({ to }) => to === address)
    .map(({ text }) => /\b\d{6}\b/.exec(text)?.[0])
    .findLast(Boolean);
