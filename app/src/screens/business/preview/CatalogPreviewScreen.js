import { fromShopTime, inShopTime } from '@lukluk/domain/time/shopTime';
import { useTranslation } from 'react-i18next';
import { Screen, ShopTheme } from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import { serverNow } from '../../../stores/serverClock';
import { CatalogAsOf } from './CatalogAsOf';
import { MomentBar } from './MomentBar';

const USUAL_HOUR = 9;

/** The moment that the address names by the shop's wall clock, or else tomorrow morning. */
function momentOf(at, timezone) {
  const named = fromShopTime(at, timezone);
  if (named.isValid) return named;
  return inShopTime(serverNow(), timezone).startOf('day').plus({ days: 1, hours: USUAL_HOUR });
}

export function CatalogPreviewScreen({ navigation, route }) {
  const { t } = useTranslation('planner');
  const business = useBusiness(route.params.businessId).data;
  const moment = momentOf(route.params.at, business.timezone);
  return (
    <ShopTheme shop={business}>
      <Screen
        title={t('preview.title')}
        subtitle={t('preview.onlyYou')}
        width="wide"
        scroll={false}
      >
        <MomentBar
          moment={moment}
          onChange={(at) => navigation.setParams({ at, deal: undefined })}
        />
        <CatalogAsOf business={business} at={moment.toUTC().toISO()} />
      </Screen>
    </ShopTheme>
  );
}
