import { shopPath } from '@lukluk/domain/sharing/links';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import { useTranslation } from 'react-i18next';
import { callPhone } from '../../platform/otherApps';
import { setLanguage, useLanguage } from '../../stores/preferences';
import { IconButton, Row, Segmented, useShareLink } from '../kit';

export function LanguageSwitch(props) {
  const { t } = useTranslation('storefront');
  return (
    <Segmented
      label={t('language.label')}
      options={LANGUAGES.map((value) => ({ value, label: value.toUpperCase() }))}
      value={useLanguage()}
      onChange={setLanguage}
      {...props}
    />
  );
}

export function ShareButton({ title, path, style }) {
  const { t } = useTranslation();
  const share = useShareLink();
  return (
    <IconButton
      icon="share-social-outline"
      variant="onBrand"
      label={t('actions.share')}
      onPress={() => share({ title, path })}
      style={style}
    />
  );
}

/** The buttons of a shop's header. */
export function ShopActions({ shop, buttonStyle }) {
  const { t } = useTranslation('storefront');
  return (
    <Row>
      {shop.bilingual && <LanguageSwitch variant="onBrand" style={buttonStyle} />}
      {shop.phone ? (
        <IconButton
          icon="call-outline"
          variant="onBrand"
          label={t('shop.call', { name: shop.name })}
          onPress={() => callPhone(shop.phone)}
          style={buttonStyle}
        />
      ) : null}
      <ShareButton title={shop.name} path={shopPath(shop)} style={buttonStyle} />
    </Row>
  );
}
