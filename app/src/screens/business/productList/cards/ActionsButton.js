import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHANGE_ICONS } from '../../../../components/changes/icons';
import { Button, ListGroup, ListRow, Sheet } from '../../../../components/kit';

/** Opens the menu of what can be done to `count` selected products. */
export function ActionsButton({ count, kinds, onAction }) {
  const { t } = useTranslation('productList');
  const [isOpen, setOpen] = useState(false);
  const choose = (kind) => () => {
    setOpen(false);
    onAction(kind);
  };
  return (
    <>
      <Button
        grow
        needsNetwork
        label={t('selection.act')}
        disabled={count === 0}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('selection.count', { count })}
        onClose={() => setOpen(false)}
      >
        <ListGroup>
          {kinds.map((kind) => (
            <ListRow
              key={kind}
              icon={CHANGE_ICONS[kind]}
              title={t(`edits.${kind}`)}
              danger={kind === 'delete'}
              onPress={choose(kind)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
