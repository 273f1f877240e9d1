import { accessDenied } from '@lukluk/domain/api/problem';
import { can } from '@lukluk/domain/businesses/roles';
import { useContext } from 'react';
import { ShopName, ShopSwitcher } from '../../components/businesses/ShopSwitcher';
import { ErrorState, hasContent, QueryState, Screen, useLayout } from '../../components/kit';
import { ScreenContext } from '../../context/ScreenContext';
import { useBusiness } from '../../services/businesses';

/** Puts the shop's name over the screen's title. In a wide window, the top bar has it. */
function NamingShop({ businessId, children }) {
  const chrome = useContext(ScreenContext);
  const Name = chrome.isTab ? ShopSwitcher : ShopName;
  const eyebrow = !useLayout().isWide && <Name businessId={businessId} />;
  return <ScreenContext value={{ ...chrome, eyebrow }}>{children}</ScreenContext>;
}

/** Shows its children to a member whose role has `permission`, once the shop has loaded. */
export function PermissionGate({ businessId, permission, children }) {
  const business = useBusiness(businessId);
  if (hasContent(business) && can(business.data.role, permission)) {
    return <NamingShop businessId={businessId}>{children}</NamingShop>;
  }
  return (
    <Screen>
      <QueryState query={business}>{() => <ErrorState error={accessDenied()} />}</QueryState>
    </Screen>
  );
}
