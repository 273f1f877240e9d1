import { wordsOf } from '@lukluk/domain/text/fold';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Input,
  OfflineReason,
  Sheet,
  Text,
  toast,
} from '../../../components/kit';
import { useDeleteBusiness } from '../../../services/businesses';

function DeleteSheet({ business: { id, name }, onClose }) {
  const { t } = useTranslation('businesses');
  const navigation = useNavigation();
  const [typedName, setTypedName] = useState('');
  const deletion = useDeleteBusiness(id, () => {
    // Back must not lead into a shop that is gone.
    navigation.reset({ routes: [{ name: 'Businesses' }] });
    toast(t('settings.deleted', { name }));
  });

  return (
    <Sheet title={t('settings.deleteTitle', { name })} onClose={onClose}>
      <Text color="muted">{t('settings.deleteMessage')}</Text>
      <Input
        label={t('settings.deleteCheck')}
        value={typedName}
        autoCorrect={false}
        onChangeText={setTypedName}
      />
      <ErrorNotice error={deletion.error} />
      <Button
        variant="danger"
        needsNetwork
        label={t('settings.deleteConfirm')}
        disabled={wordsOf(typedName).join() !== wordsOf(name).join()}
        busy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <OfflineReason />
    </Sheet>
  );
}

export function DeleteShop({ business }) {
  const { t } = useTranslation('businesses');
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.delete')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <DeleteSheet business={business} onClose={() => setAsking(false)} />}
    </>
  );
}
