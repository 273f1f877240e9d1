import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, IconButton, ListGroup, ListRow, Sheet } from '../../../components/kit';
import { deleteList, startList } from '../../../stores/lists';
import { ListName } from './ListName';

export function ListMenu({ list, onChange }) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  function openList(params) {
    close();
    navigation.push('List', params);
  }

  async function remove() {
    const question = { title: t('menu.deleteTitle'), message: t('menu.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('actions.delete'), destructive: true })))
      return;
    deleteList(list.id);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('menu.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('menu.title')}
        footer={<Button label={t('actions.done')} onPress={close} />}
        onClose={close}
      >
        <ListName list={list} onChange={onChange} onSubmitEditing={close} />
        <ListGroup>
          <ListRow icon="list" title={t('menu.others')} onPress={() => openList()} />
          <ListRow
            icon="copy-outline"
            title={t('menu.copy')}
            onPress={() => openList({ id: startList({ ...list, name: '', sentAs: null }).id })}
          />
          <ListRow danger icon="trash-outline" title={t('menu.delete')} onPress={remove} />
        </ListGroup>
      </Sheet>
    </>
  );
}
