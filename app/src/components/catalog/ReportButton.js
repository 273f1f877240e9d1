import { useTranslation } from 'react-i18next';
import { Button } from '../kit';

/** Leads to a report on the `product` if one is given, and otherwise on the `shop`. */
export function ReportButton({ shop, product }) {
  const { t } = useTranslation();
  const to = product
    ? { screen: 'ReportProduct', params: { productId: product.id } }
    : { screen: 'ReportShop', params: { slug: shop.slug } };
  return (
    <Button small variant="ghost" icon="flag-outline" label={t(`trust.${to.screen}`)} to={to} />
  );
}
