import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTitleOf } from '../../../components/deals/hooks';
import { Figures } from '../../../components/figures/Figures';
import { Button, Sheet } from '../../../components/kit';
import { useDealFigures } from '../../../services/figures';

function DealFigures({ deal }) {
  const { t } = useTranslation('figures');
  return <Figures query={useDealFigures(deal)} note={t('dealNote')} />;
}

export function DealFiguresButton({ deal, ...look }) {
  const { t } = useTranslation('figures');
  const titleOf = useTitleOf();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label={t('title')} onPress={() => setOpen(true)} {...look} />
      <Sheet visible={isOpen} title={titleOf(deal)} onClose={() => setOpen(false)}>
        <DealFigures deal={deal} />
      </Sheet>
    </>
  );
}
