const WITHIN_MS = 10_000;
const LONGEST_REASON = 200;

// GSM 03.38. Unless told to use UCS-2, Kannel sends any other character as a question mark.
const GSM_TEXT = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const UCS_2 = 2;

/**
 * The SMS interface, `send({ to, text, validMinutes }, { withinMs })`, over Kannel's sendsms address,
 * which carries `username`, `password` and `from`. The network drops a message that it could not
 * deliver in `validMinutes`.
 */
export const createKannelSender = ({ kannelUrl }) => ({
  async send({ to, text, validMinutes }, { withinMs = WITHIN_MS } = {}) {
    // A bare + would reach Kannel as a space, which no one means in `from=+678…`.
    const url = new URL(kannelUrl.replace(/([?&]from=)\+/, '$1%2B'));
    url.searchParams.set('to', to);
    url.searchParams.set('text', text);
    url.searchParams.set('charset', 'UTF-8');
    if (!GSM_TEXT.test(text)) url.searchParams.set('coding', UCS_2);
    if (validMinutes) url.searchParams.set('validity', validMinutes);

    const response = await fetch(url, { signal: AbortSignal.timeout(withinMs) }).catch((error) => {
      throw new Error(`Kannel cannot be reached: ${error.cause?.code ?? error.name}`);
    });
    const reason = (await response.text()).slice(0, LONGEST_REASON);
    if (!response.ok) throw new Error(`Kannel refused a message: ${response.status} ${reason}`);
  },
});
