import { dotted } from '@lukluk/domain/catalog/wording';
import { replyTimeText } from '@lukluk/domain/quotes/waiting';
import { memo } from 'react';
import { useLanguage } from '../../stores/preferences';
import { BackButton, Content, makeStyles, Picture, Row, Stack, Text, useLayout } from '../kit';
import { BrandBand } from './BrandBand';
import { MarkedName } from './MarkedName';
import { SHOP_HEADER, wideHeaderHeight } from './measures';
import { Contact, ShopActions } from './ShopActions';
import { ShopHours } from './ShopHours';
import { ShopLogo } from './ShopLogo';
import { Signboard } from './Signboard';
import { useContacts } from './useContacts';

const { narrow, wide } = SHOP_HEADER;

const LONGEST_LARGE_NAME = 24;

function Identity({ shop }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const about = dotted(shop.tagline, shop.town, replyTimeText(useLanguage(), shop));
  const [large, smaller] = isWide ? ['display', 'title'] : ['price', 'strong'];
  return (
    <Row gap="lg" grow style={!isWide && styles.tight}>
      <ShopLogo shop={shop} size={isWide ? wide.logo : narrow.logo} onBrand />
      <Stack gap="none" grow>
        <MarkedName
          shop={shop}
          variant={shop.name.length > LONGEST_LARGE_NAME ? smaller : large}
          level={1}
          color="onBrand"
          numberOfLines={2}
        />
        {about ? (
          <Text variant={isWide ? 'body' : 'small'} color="onBrand" numberOfLines={1}>
            {about}
          </Text>
        ) : null}
        <ShopHours shop={shop} />
      </Stack>
    </Row>
  );
}

/** One way to reach the shop fits beside its name. More of them take a row. */
function NarrowHeader({ shop, hasBack }) {
  const styles = useStyles();
  const contacts = useContacts(shop);
  const height = Math.min(useLayout().width * narrow.coverRatio, narrow.tallestCover);
  return (
    <BrandBand>
      <Row gap="none" style={styles.narrow}>
        {hasBack && <BackButton color="onBrand" style={styles.back} />}
        <Identity shop={shop} />
        {contacts.length === 1 && <Contact contact={contacts[0]} style={styles.lone} />}
      </Row>
      {shop.coverUrl && <Picture url={shop.coverUrl} size="screen" style={{ height }} />}
      {contacts.length > 1 && (
        <Row wrap style={styles.links}>
          {contacts.map((contact) => (
            <Contact key={contact.way} contact={contact} isWorded />
          ))}
        </Row>
      )}
    </BrandBand>
  );
}

function WideHeader({ shop }) {
  const styles = useStyles();
  const clearWidth = useLayout().contentWidth * (1 - wide.coverShare);
  const actions = <ShopActions shop={shop} room={clearWidth} />;
  return (
    <Signboard shop={shop} coverShare={wide.coverShare} coverSize="screen">
      <Content style={[styles.wide, { minHeight: wideHeaderHeight(shop) }]}>
        <Stack style={shop.coverUrl && { width: clearWidth }}>
          <Row gap="lg">
            <Identity shop={shop} />
            {!shop.coverUrl && actions}
          </Row>
          {shop.coverUrl && actions}
        </Stack>
      </Content>
    </Signboard>
  );
}

/** A shop's logo, name, hours, cover and buttons. Nothing lies on the cover. */
export const ShopHeader = memo(function ShopHeader({ shop, hasBack }) {
  const Header = useLayout().isWide ? WideHeader : NarrowHeader;
  return <Header shop={shop} hasBack={hasBack} />;
});

const useStyles = makeStyles(({ colors, space }) => ({
  narrow: { paddingTop: 6, paddingBottom: 9, paddingHorizontal: space.lg },
  lone: { marginLeft: -space.sm, marginRight: -space.lg },
  back: { marginLeft: -space.lg, marginRight: -space.xs },
  tight: { gap: 10 },
  links: { justifyContent: 'space-evenly', backgroundColor: colors.brandVeil },
  wide: { justifyContent: 'center', paddingVertical: space.lg },
}));
