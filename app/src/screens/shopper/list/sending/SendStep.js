import { deliveryBlock } from '@lukluk/domain/cart/review';
import { planAsks, toAskedShops } from '@lukluk/domain/lists/askPlans';
import { DEFAULT_TIMEZONE, shopDate } from '@lukluk/domain/time/shopTime';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  Columns,
  ErrorNotice,
  FooterActions,
  Footnote,
  Notice,
  OfflineReason,
  QueryPlaceholder,
  Screen,
  Section,
  useLayout,
  useScrollToTop,
} from '../../../../components/kit';
import { StillUnsent } from '../../../../components/quotes/StillUnsent';
import { useSender } from '../../../../components/quotes/useSender';
import { useLanguage } from '../../../../stores/preferences';
import { serverNow } from '../../../../stores/serverClock';
import { ListDetails } from './ListDetails';
import { PlanCard } from './PlanCard';
import { UnsureItems } from './UnsureItems';
import { useOpenOutcome } from './useOpenOutcome';

/** One delivery, day and note for all the ticked shops, and what each of them will get. */
export function SendStep({ list, shops, sending, onChange, onBack }) {
  const { t } = useTranslation('lists');
  const language = useLanguage();
  const { isWide } = useLayout();
  const [scrollRef, showTop] = useScrollToTop();
  const onSuccess = useOpenOutcome();
  const { whenReady, contactSheet } = useSender();
  const [wasTried, setTried] = useState(false);

  const { deliveryAddress, neededBy } = list.details;
  const plans = planAsks(list, shops.ticked);
  const today = shopDate(serverNow(), DEFAULT_TIMEZONE);
  const isPast = Boolean(neededBy) && neededBy < today;
  const isBlocked =
    isPast || plans.some(({ delivery }) => deliveryBlock(delivery, deliveryAddress));
  const refusal = sending.error?.details;
  const refused = plans.find(({ shop }) => shop.id === refusal?.businessId);

  function send() {
    setTried(true);
    if (isBlocked) return showTop();
    const mark = (wasHeldUp) => onChange((before) => ({ ...before, wasHeldUp }));
    mark(false);
    const body = toAskedShops(list, plans, shops.asked, language);
    whenReady(
      () => sending.mutate(body, { onSuccess }),
      () => mark(true),
    );
  }

  const footer = (
    <FooterActions>
      {list.wasHeldUp && <StillUnsent />}
      {wasTried && isBlocked && <Notice tone="danger" message={t('errors.invalid_input')} />}
      <ErrorNotice error={sending.error} namespace="quotes" title={refused?.shop.name} />
      <OfflineReason />
      <Button
        needsNetwork
        label={t('send.action', { count: plans.length })}
        disabled={!shops.areKnown}
        busy={sending.isPending}
        onPress={send}
      />
    </FooterActions>
  );
  // Deferred, so that a key in the address does not wait for every shop's card.
  const whatShopsGet = useDeferredValue(
    <Section
      title={t('send.plans')}
      action={<Button small variant="soft" label={t('send.change')} onPress={onBack} />}
    >
      <UnsureItems list={list} plans={plans} onChange={onChange} />
      {plans.map((plan) => (
        <PlanCard
          key={plan.shop.id}
          plan={plan}
          changedLines={refusal?.changedLines}
          onChange={onChange}
        />
      ))}
      <Footnote align="center">{t('send.private')}</Footnote>
    </Section>,
  );
  const isShown = shops.areKnown || sending.isPending;
  return (
    <Screen
      title={t('send.title')}
      subtitle={t('quotes:items.count', { count: list.items.length })}
      width={isWide ? 'wide' : 'regular'}
      scrollRef={scrollRef}
      footer={isShown && footer}
    >
      {isShown ? (
        <Columns>
          <Column share={3}>
            <ListDetails
              list={list}
              plans={plans}
              today={today}
              showsErrors={wasTried}
              onChange={onChange}
            />
          </Column>
          <Column share={2}>{whatShopsGet}</Column>
        </Columns>
      ) : (
        <QueryPlaceholder query={shops.pending} />
      )}
      {contactSheet}
    </Screen>
  );
}
