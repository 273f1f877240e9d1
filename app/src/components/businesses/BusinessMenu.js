import { can } from '@lukluk/domain/businesses/roles';
import { isWithheld } from '@lukluk/domain/businesses/schemas';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../kit';

const inBusiness = ({ id }) => ({ businessId: id });

const entry = (icon, permission, paramsOf = inBusiness) => ({ icon, permission, paramsOf });

const ENTRIES = {
  ProductEditor: entry('add-circle-outline', 'editCatalog', ({ id }) => ({
    businessId: id,
    productId: 'new',
  })),
  Categories: entry('folder-open-outline', 'editCatalog'),
  Import: entry('cloud-upload-outline', 'importProducts'),
  Translate: entry('language-outline', 'translateCatalog'),
  Appearance: entry('color-palette-outline', 'editSettings'),
  ShareShop: entry('qr-code-outline', 'viewBusiness'),
  Shop: entry('eye-outline', 'viewBusiness', ({ slug }) => ({ slug })),
  Delivery: entry('car-outline', 'editSettings'),
  Staff: entry('people-outline', 'manageStaff'),
  Settings: entry('settings-outline', 'editSettings'),
  Businesses: entry('swap-horizontal-outline', 'viewBusiness', () => undefined),
  Home: entry('bag-handle-outline', 'viewBusiness', () => undefined),
};

// They lead to the shop's own link.
const PUBLIC_SCREENS = ['Shop', 'ShareShop'];

/** Links to those of `screens` that the member's role may open. */
export function BusinessMenu({ business, screens }) {
  const { t } = useTranslation('businesses');
  const closed = isWithheld(business) ? PUBLIC_SCREENS : [];
  const allowed = screens.filter(
    (screen) => can(business.role, ENTRIES[screen].permission) && !closed.includes(screen),
  );
  if (allowed.length === 0) return null;
  return (
    <ListGroup>
      {allowed.map((screen) => (
        <ListRow
          key={screen}
          icon={ENTRIES[screen].icon}
          title={t(`menu.${screen}`)}
          to={{ screen, params: ENTRIES[screen].paramsOf(business) }}
        />
      ))}
    </ListGroup>
  );
}
