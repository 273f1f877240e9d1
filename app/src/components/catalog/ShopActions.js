import { shopPath } from '@lukluk/domain/sharing/links';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import { useTranslation } from 'react-i18next';
import { setLanguage, useLanguage } from '../../stores/preferences';
import { TOUCH_SIZE } from '../../theme/tokens';
import {
  Icon,
  IconButton,
  makeStyles,
  Row,
  Segmented,
  Text,
  Touchable,
  useShareLink,
} from '../kit';
import { useContacts } from './useContacts';

const ROOM_FOR_ALL_WORDS = 520;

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

export function ShareButton({ title, path, ...props }) {
  const { t } = useTranslation();
  const share = useShareLink();
  return (
    <IconButton
      icon="share-social-outline"
      color="onBrand"
      label={t('actions.share')}
      onPress={() => share({ title, path })}
      {...props}
    />
  );
}

/** One of `useContacts`, on the shop's colour. */
export function Contact({ contact: { icon, label, link }, isWorded, style }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={[styles.contact, style]} {...link}>
      <Icon name={icon} color="onBrand" />
      {isWorded && (
        <Text variant="label" color="onBrand">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** A wide header's buttons. Where `room` is short, WhatsApp and Facebook go by their logos. */
export function ShopActions({ shop, room }) {
  const styles = useStyles();
  return (
    <Row wrap style={styles.actions}>
      {useContacts(shop).map((contact) => (
        <Contact
          key={contact.way}
          contact={contact}
          isWorded={contact.way === 'call' || room >= ROOM_FOR_ALL_WORDS}
          style={styles.pill}
        />
      ))}
      <ShareButton title={shop.name} path={shopPath(shop)} variant="onBrand" />
      {shop.bilingual && <LanguageSwitch variant="onBrand" />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  actions: { gap: 6 },
  contact: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  pill: {
    paddingHorizontal: space.md,
    backgroundColor: colors.brandVeil,
    borderRadius: radius.pill,
  },
}));
