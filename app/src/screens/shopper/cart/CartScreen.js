import { dealEnds } from '@lukluk/domain/cart/review';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  ShopTheme,
  toast,
  useScrollToTop,
} from '../../../components/kit';
import { StillUnsent } from '../../../components/quotes/StillUnsent';
import { useSender } from '../../../components/quotes/useSender';
import { useRefreshCart } from '../../../services/cart';
import { useServerNow } from '../../../services/clock';
import { setCartDetails, useCartGroups } from '../../../stores/cart';
import { useSignedIn } from '../../../stores/session';
import { CartGroup } from './CartGroup';
import { CART_AS_LIST } from './GroupActions';
import { SendAll } from './SendAll';
import { SentRequests } from './SentRequests';
import { UnclaimedDetails } from './UnclaimedDetails';
import { useCartSending } from './useCartSending';

function EmptyCart() {
  const { t } = useTranslation('quotes');
  return (
    <EmptyState icon="cart-outline" title={t('cart.emptyTitle')} message={t('cart.emptyMessage')}>
      <Button label={t('cart.browse')} to={{ screen: 'Home' }} />
      <Button variant="soft" label={t('storefront:home.list')} to={{ screen: 'List' }} />
    </EmptyState>
  );
}

function MyQuotesLink() {
  const { t } = useTranslation('quotes');
  if (!useSignedIn()) return null;
  return <Button small variant="soft" label={t('myQuotes.title')} to={{ screen: 'MyQuotes' }} />;
}

export function CartScreen() {
  const { t } = useTranslation('quotes');
  const groups = useCartGroups();
  const now = useServerNow(groups.flatMap(dealEnds));
  const refreshCart = useRefreshCart();
  const { whenReady, contactSheet } = useSender();
  const { sent, send, quantities, progressOf } = useCartSending();
  const [scrollRef, showTop] = useScrollToTop();

  async function sendEach(chosen) {
    const outcomes = await Promise.all(chosen.map((group) => send(group, now)));
    if (outcomes.includes(true)) showTop();
    // A group says in place why it stayed, but it may be out of sight.
    const stayed = chosen.filter((_, index) => !outcomes[index]).map(({ shop }) => shop.name);
    if ((chosen.length > 1 || chosen[0].wasHeldUp) && stayed.length > 0) {
      toast(t('cart.notSent', { shops: stayed.join(', ') }), { failed: true });
    }
  }

  function holdUp(chosen) {
    for (const { shop } of chosen) setCartDetails(shop, { wasHeldUp: true });
    showTop();
  }
  const request = (chosen) =>
    whenReady(
      () => sendEach(chosen),
      () => holdUp(chosen),
    );
  const requestFrom = useLatestCallback((shopId) =>
    request(groups.filter(({ shop }) => shop.id === shopId)),
  );
  const heldUp = groups.filter(({ wasHeldUp, attempt }) => wasHeldUp && !attempt);

  const sendAll = groups.length > 1 && (
    <SendAll
      groups={groups}
      now={now}
      busy={groups.some((group) => progressOf(group).isSending)}
      onPress={() => request(groups)}
    />
  );

  return (
    <Screen
      title={t('cart.title')}
      actions={<MyQuotesLink />}
      footer={sendAll}
      scrollRef={scrollRef}
      onRefresh={groups.length > 0 ? refreshCart : undefined}
    >
      <UnclaimedDetails groups={groups} />
      {heldUp.length > 0 && (
        <StillUnsent>
          <Button small needsNetwork label={t('cart.sendNow')} onPress={() => request(heldUp)} />
        </StillUnsent>
      )}
      {sent.length > 0 && <SentRequests requests={sent} />}
      {sent.length === 0 && groups.length === 0 && <EmptyCart />}
      {groups.length > 1 && (
        <ListGroup>
          <ListRow
            icon="git-compare-outline"
            title={t('askOthers')}
            subtitle={t('cart.wholeCart')}
            to={CART_AS_LIST}
            disabled={Object.values(quantities.errors).some(Boolean)}
          />
        </ListGroup>
      )}
      {groups.map((group) => (
        <ShopTheme key={group.shop.id} shop={group.shop}>
          <CartGroup
            group={group}
            progress={progressOf(group)}
            quantities={quantities}
            isOnlyGroup={groups.length === 1}
            onSend={requestFrom}
          />
        </ShopTheme>
      ))}
      {contactSheet}
    </Screen>
  );
}
