import { pathOf } from '@lukluk/domain/api/endpoint';
import { dotted } from '@lukluk/domain/catalog/wording';
import { getDealFlyer } from '@lukluk/domain/deals/papers/endpoints';
import { descriptionIn } from '@lukluk/domain/deals/wording';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../api/ApiContext';
import { useContacts } from '../../../components/catalog/useContacts';
import { DealArt } from '../../../components/deals/DealArt';
import { DealSurface } from '../../../components/deals/DealSurface';
import { useEndsText } from '../../../components/deals/EndsBadge';
import { usePeriodOf, useTitleOf } from '../../../components/deals/hooks';
import {
  Button,
  Card,
  Footnote,
  Icon,
  IconButton,
  makeStyles,
  Row,
  Stack,
  Text,
  Touchable,
  useLayout,
} from '../../../components/kit';
import { linkOutTo } from '../../../platform/otherApps';
import { useLanguage } from '../../../stores/preferences';
import { TOUCH_SIZE } from '../../../theme/tokens';

// In a narrower banner, these give way to the title.
const LEAST_WIDTH = { art: 480, flyerLabel: 320 };
// A text with more letters than this share of the card's width may need a third line.
const LETTERS_PER_PIXEL = 0.16;

export function FlyerButton({ deal, iconOnly }) {
  const { t, i18n } = useTranslation('deals');
  const path = `/api${pathOf(getDealFlyer, { dealId: deal.id })}?language=${i18n.language}`;
  const link = linkOutTo(useApi().urlOf(path));
  const button = { variant: 'secondary', icon: 'newspaper-outline', label: t('flyer'), ...link };
  return iconOnly ? <IconButton {...button} /> : <Button small needsNetwork {...button} />;
}

/** The deal's text and dates. A long text waits behind a tap. */
function SmallPrint({ deal, shop }) {
  const { t } = useTranslation('storefront');
  const periodOf = usePeriodOf(shop.timezone);
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const description = descriptionIn(useLanguage(), deal);
  const isLong = description.length > useLayout().contentWidth * LETTERS_PER_PIXEL;
  const words = (
    <Stack gap="none" grow>
      {description ? (
        <Text variant="small" numberOfLines={isLong && !isOpen ? 2 : undefined}>
          {description}
        </Text>
      ) : null}
      <Footnote>{dotted(periodOf(deal), shop.vatRegistered && t('shop.withVat'))}</Footnote>
    </Stack>
  );
  if (!isLong) return words;
  return (
    <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.opener}>
      {words}
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
    </Touchable>
  );
}

/** What a deal's page says of it, in so little room that prices are on the first screen. */
export function DealLead({ deal, shop }) {
  const { t } = useTranslation('deals');
  const styles = useStyles();
  const { isWide, contentWidth } = useLayout();
  const titleOf = useTitleOf();
  const ends = useEndsText(deal, shop.timezone);
  const cut = deal.percentOff && t('percentOff', { percent: deal.percentOff });
  const hasRoomForArt = contentWidth >= LEAST_WIDTH.art;
  const [contact] = useContacts(shop);
  return (
    <Card flush>
      <DealSurface style={styles.banner}>
        {hasRoomForArt && <DealArt deal={deal} size={80} />}
        <Stack gap="xxs" grow>
          <Text variant={isWide ? 'display' : 'price'} level={1} color="onDeal">
            {titleOf(deal)}
          </Text>
          <Text variant={isWide ? 'strong' : 'caption'} color="onDeal">
            {dotted(cut, t('products', { count: deal.productCount }), ends)}
          </Text>
        </Stack>
        <FlyerButton deal={deal} iconOnly={contentWidth < LEAST_WIDTH.flyerLabel} />
      </DealSurface>
      <Row style={styles.smallPrint}>
        {!hasRoomForArt && deal.imageUrl && <DealArt deal={deal} size={TOUCH_SIZE} />}
        <SmallPrint deal={deal} shop={shop} />
        {contact && (
          <IconButton
            variant="secondary"
            icon={contact.icon}
            label={contact.label}
            {...contact.link}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
  },
  smallPrint: { paddingVertical: 6, paddingLeft: space.lg, paddingRight: space.md },
  opener: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
}));
