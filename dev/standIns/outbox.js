/** A stand-in for the mail or SMS interface, which keeps what it is given. */
export function createOutbox(onMessage = () => {}) {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
      onMessage(message);
    },
  };
}
