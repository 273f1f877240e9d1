import { accessDenied } from '@lukluk/domain/api/problem';
import { can } from '@lukluk/domain/businesses/roles';
import { ErrorState, hasContent, QueryState, Screen } from '../../components/kit';
import { useBusiness } from '../../services/businesses';

/** Shows its children to a member whose role has `permission`, once the shop has loaded. */
export function PermissionGate({ businessId, permission, children }) {
  const business = useBusiness(businessId);
  if (hasContent(business) && can(business.data.role, permission)) return children;
  return (
    <Screen>
      <QueryState query={business}>{() => <ErrorState error={accessDenied()} />}</QueryState>
    </Screen>
  );
}
