import { needsAddress } from '@lukluk/domain/businesses/delivery';
import { toAskedShops } from '@lukluk/domain/comparisons/askPlans';
import { MAX_COMPARISON_NAME_LENGTH } from '@lukluk/domain/comparisons/limits';
import { MAX_MESSAGE_LENGTH } from '@lukluk/domain/quotes/limits';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  IconButton,
  Input,
  Notice,
  OfflineReason,
  Row,
  Screen,
} from '../../../components/kit';
import { DeliveryAddress } from '../../../components/quotes/DeliveryAddress';
import { useSender } from '../../../components/quotes/useSender';
import { useLanguage } from '../../../stores/preferences';
import { PlanCard } from './PlanCard';
import { useOpenOutcome } from './useOpenOutcome';

export function ItemsStep({ list, plans, details, sending, onEdit, onDetails, onSent, onBack }) {
  const { t } = useTranslation('comparisons');
  const language = useLanguage();
  const scrollRef = useRef(null);
  const openOutcome = useOpenOutcome(list, onSent);
  const { whenReady, contactSheet } = useSender();
  const [wasTried, setTried] = useState(false);

  const sent = plans.filter(({ asked }) => asked.length > 0);
  const body = toAskedShops(list, sent, { ...details, language });
  const isDelivered = sent.some(({ delivery }) => needsAddress(delivery.method));
  const lacksAddress = isDelivered && !details.deliveryAddress.trim();
  const startsComparison = !body.comparisonId && (body.requestIds || body.asks.length > 1);
  const refusal = sending.error?.details;
  const refused = [list.cart, ...plans].find(
    (plan) => plan && plan.shop.id === refusal?.businessId,
  );

  function send() {
    setTried(true);
    if (lacksAddress) return scrollRef.current?.scrollToEnd();
    // Not `mutate`, whose callbacks are skipped once the emptied cart has taken this screen away.
    whenReady(() => sending.mutateAsync(body).then(openOutcome, () => {}));
  }

  const footer = (
    <>
      <ErrorNotice error={sending.error} namespace="quotes" title={refused?.shop.name} />
      <OfflineReason />
      <Row>
        <IconButton variant="secondary" label={t('ask.shops')} icon="arrow-back" onPress={onBack} />
        <Button
          grow
          needsNetwork
          label={t('ask.send', { count: body.asks.length })}
          disabled={sent.length === 0}
          busy={sending.isPending}
          onPress={send}
        />
      </Row>
    </>
  );
  return (
    <Screen
      title={t('ask.title')}
      subtitle={t('ask.itemsStep')}
      scrollRef={scrollRef}
      footer={footer}
    >
      {list.cart && <Notice icon="cart" message={t('ask.cartToo', list.cart)} />}
      {plans.map((plan) => (
        <PlanCard
          key={plan.shop.id}
          plan={plan}
          changedLines={refusal?.changedLines}
          onEdit={(changes) => onEdit(plan.shop.id, changes)}
        />
      ))}
      <Card gap="lg">
        {isDelivered && (
          <DeliveryAddress
            value={details.deliveryAddress}
            error={wasTried && lacksAddress ? t('quotes:cart.blocks.no_address') : undefined}
            onChange={(deliveryAddress) => onDetails({ deliveryAddress })}
          />
        )}
        <Input
          multiline
          label={t('ask.note', { count: sent.length })}
          placeholder={t('quotes:cart.notePlaceholder')}
          maxLength={MAX_MESSAGE_LENGTH}
          value={details.note}
          onChangeText={(note) => onDetails({ note })}
        />
        {startsComparison && (
          <Input
            label={t('ask.name')}
            placeholder={t('namePlaceholder')}
            hint={t('ask.nameHint')}
            maxLength={MAX_COMPARISON_NAME_LENGTH}
            value={details.name}
            onChangeText={(name) => onDetails({ name })}
          />
        )}
      </Card>
      {contactSheet}
    </Screen>
  );
}
