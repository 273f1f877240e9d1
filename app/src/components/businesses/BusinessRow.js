import { dotted } from '@lukluk/domain/catalog/wording';
import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../catalog/ShopLogo';
import { ListRow } from '../kit';

export function BusinessRow({ business, logoSize }) {
  const { t } = useTranslation('businesses');
  return (
    <ListRow
      leading={<ShopLogo shop={business} size={logoSize} />}
      title={business.name}
      subtitle={dotted(t(`roles.${business.role}`), business.town)}
      to={{ screen: 'Dashboard', params: { businessId: business.id } }}
    />
  );
}
