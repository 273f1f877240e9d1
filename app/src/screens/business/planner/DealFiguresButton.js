import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTitleOf } from '../../../components/deals/hooks';
import { Figures } from '../../../components/figures/Figures';
import { Footnote, Icon, makeStyles, Row, Sheet, Text, Touchable } from '../../../components/kit';
import { useDealFigures } from '../../../services/figures';
import { TOUCH_SIZE } from '../../../theme/tokens';

function DealFigures({ deal }) {
  const { t } = useTranslation('figures');
  return <Figures query={useDealFigures(deal)} note={t('dealNote')} />;
}

export function DealFiguresButton({ deal }) {
  const { t } = useTranslation('figures');
  const styles = useStyles();
  const titleOf = useTitleOf();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.row}>
        <Icon name="stats-chart" size={17} color="brandText" />
        <Row wrap grow gap="xxs" justify="space-between">
          <Text variant="label">{t('title')}</Text>
          {deal.productCount > 0 && (
            <Footnote>{t('planner:requests', { count: deal.requestCount })}</Footnote>
          )}
        </Row>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Touchable>
      <Sheet visible={isOpen} title={titleOf(deal)} onClose={() => setOpen(false)}>
        <DealFigures deal={deal} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
