import { shopLinks } from '@lukluk/domain/businesses/links';
import { useTranslation } from 'react-i18next';
import { linkOutTo, phoneUrl } from '../../platform/otherApps';
import { countCall } from '../../services/activity';

const ICONS = { call: 'call-outline', whatsapp: 'logo-whatsapp', facebook: 'logo-facebook' };

/** The ways to reach a shop that it has given, each `{ way, icon, label, link }`. */
export function useContacts(shop) {
  const { t } = useTranslation('storefront');
  const urls = { call: shop.phone && phoneUrl(shop.phone), ...shopLinks(shop) };
  return Object.entries(urls)
    .filter(([, url]) => url)
    .map(([way, url]) => ({
      way,
      icon: ICONS[way],
      label: t(`contact.${way}`),
      link: linkOutTo(url, way === 'facebook' ? undefined : () => countCall(shop.id)),
    }));
}
