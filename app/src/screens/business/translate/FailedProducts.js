import { nameIn } from '@lukluk/domain/text/languages';
import { languagesOf } from '@lukluk/domain/translation/jobs';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  ListGroup,
  ListRow,
  NextPageButton,
  QueryState,
  Section,
} from '../../../components/kit';
import { useFailedProducts, useRetryTranslation } from '../../../services/translation';

export function FailedProducts({ job }) {
  const { t } = useTranslation('translation');
  const failed = useFailedProducts(job);
  const retry = useRetryTranslation();
  const { businessId, direction, failedProductIds } = job;
  return (
    <Section title={t('failed', { count: failedProductIds.length })} hint={t('failedHint')}>
      <Button
        needsNetwork
        variant="soft"
        icon="refresh"
        label={t('retryFailed')}
        busy={retry.isPending}
        onPress={() => retry.mutate(job)}
      />
      <ErrorNotice error={retry.error} />
      <QueryState query={failed}>
        {(products) => (
          <ListGroup>
            {products.map((product) => (
              <ListRow
                key={product.id}
                title={nameIn(languagesOf(direction).source, product)}
                to={{ screen: 'ProductEditor', params: { businessId, productId: product.id } }}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
      <NextPageButton query={failed} variant="ghost" label={t('actions.showMore')} />
    </Section>
  );
}
