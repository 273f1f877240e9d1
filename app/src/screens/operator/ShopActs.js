import { appointOwner, decideOnShop, restoreShop } from '@lukluk/domain/operator/endpoints';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/accounts/fields';
import { SwitchField } from '../../components/form';
import { Row } from '../../components/kit';
import { ActButton } from './ActButton';

export function ShopActs({ shop }) {
  const { t } = useTranslation('operator');
  const { name, verified, suspended, resembles } = shop;
  const { openReports } = shop.counts;
  const onShop = { name, params: { shopId: shop.id }, endpoint: decideOnShop };

  if (shop.deletedAt) {
    return (
      <Row>
        <ActButton
          {...onShop}
          kind="restoreShop"
          variant="primary"
          endpoint={restoreShop}
          body={{ email: '' }}
        >
          <EmailField hint={t('shop.restoreHint')} autoComplete="off" />
        </ActButton>
      </Row>
    );
  }
  return (
    <Row wrap>
      {resembles && <ActButton {...onShop} kind="allowName" body={{ nameAllowed: true }} />}
      <ActButton
        {...onShop}
        kind={verified ? 'unverifyShop' : 'verifyShop'}
        body={{ verified: !verified }}
      />
      <ActButton
        {...onShop}
        kind="addOwner"
        endpoint={appointOwner}
        body={{ email: '', replacesOwners: false }}
      >
        <EmailField autoComplete="off" />
        <SwitchField name="replacesOwners" label={t('shop.replacesOwners')} />
      </ActButton>
      {suspended ? (
        <ActButton {...onShop} kind="reinstateShop" body={{ suspended: false }} />
      ) : (
        <ActButton
          {...onShop}
          kind="suspendShop"
          variant="danger"
          body={{ suspended: true, closesReports: openReports > 0 }}
        >
          {openReports > 0 && (
            <SwitchField
              name="closesReports"
              label={t('shop.closesReports', { count: openReports })}
            />
          )}
        </ActButton>
      )}
    </Row>
  );
}
