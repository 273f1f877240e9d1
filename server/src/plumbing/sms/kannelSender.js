const TIMEOUT_MS = 10_000;

/**
 * The SMS interface, `send({ to, text })`, over Kannel's sendsms address. That address carries the
 * gateway's `username`, `password` and, if it needs one, `from`.
 */
export const createKannelSender = ({ kannelUrl }) => ({
  async send({ to, text }) {
    const url = new URL(kannelUrl);
    url.searchParams.set('to', to);
    url.searchParams.set('text', text);
    url.searchParams.set('charset', 'UTF-8');
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`Kannel refused a message with status ${response.status}.`);
  },
});
