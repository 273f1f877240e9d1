import { reviewGroup } from '@lukluk/domain/cart/review';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTypedQuantities } from '../../../components/quotes/useTypedQuantities';
import { useSendCartGroup } from '../../../services/cart';

const IDLE = { isSending: false, showsBlock: false, error: null };

/** Sends groups, each on its own, and remembers how each fared for as long as the cart is in view. */
export function useCartSending() {
  const sendGroup = useSendCartGroup();
  const quantities = useTypedQuantities();
  const [progress, setProgress] = useState({});
  const [sent, setSent] = useState([]);

  useFocusEffect(useCallback(() => () => setSent([]), []));

  const report = ({ shop }, news) =>
    setProgress((others) => ({ ...others, [shop.id]: { ...IDLE, ...news } }));

  /** Resolves to whether the shop now has the request. `now` is the time that priced the screen. */
  async function send(group, now) {
    const { block, request } = reviewGroup(group, now, quantities.errors);
    if (block && !group.attempt) {
      report(group, { showsBlock: true });
      return false;
    }
    report(group, { isSending: true });
    try {
      const confirmed = await sendGroup(group, request);
      setSent((earlier) => [...earlier, confirmed]);
      report(group, IDLE);
      return true;
    } catch (error) {
      report(group, { error });
      return false;
    }
  }

  return { sent, send, quantities, progressOf: ({ shop }) => progress[shop.id] ?? IDLE };
}
