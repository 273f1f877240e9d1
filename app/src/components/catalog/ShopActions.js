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
  useLayout,
  useShareLink,
} from '../kit';
import { useContacts } from './useContacts';

const GAP = 6;
const SWITCH_WIDTH = 96;
const WORD_WIDTH = 72;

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
      variant="onBrand"
      label={t('actions.share')}
      onPress={() => share({ title, path })}
      {...props}
    />
  );
}

function Contact({ contact: { icon, label, link }, isWorded }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={[styles.contact, isWorded && styles.worded]} {...link}>
      <Icon name={icon} color="onBrand" />
      {isWorded && (
        <Text variant="label" color="onBrand">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** The buttons of a shop's header. Where `room` is short, WhatsApp and Facebook go by their logos. */
export function ShopActions({ shop, room }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const contacts = useContacts(shop);
  const icons = (contacts.length + 1) * (TOUCH_SIZE + GAP);
  const spare = room - icons - (shop.bilingual ? SWITCH_WIDTH : 0);
  const isWorded = ({ way }) => spare >= WORD_WIDTH * (way === 'call' ? 1 : contacts.length);
  return (
    <Row wrap style={spare < 0 ? styles.tight : styles.actions}>
      {contacts.map((contact) => (
        <Contact key={contact.way} contact={contact} isWorded={isWorded(contact)} />
      ))}
      <ShareButton title={shop.name} path={shopPath(shop)} style={!isWide && styles.apart} />
      {shop.bilingual && <LanguageSwitch variant="onBrand" />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  actions: { gap: GAP },
  tight: { gap: space.xxs },
  contact: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: colors.brandVeil,
    borderRadius: radius.pill,
  },
  worded: { paddingLeft: space.md, paddingRight: 14 },
  apart: { marginLeft: 'auto' },
}));
