import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Input, Sheet, toast } from '../../../components/kit';
import { pickFile } from '../../../platform/pickFile';
import { useReadSpecials } from '../../../services/specials';
import { useTypedDeal } from './TypedDeal';
import { useChosenProducts } from './useChosenProducts';

/** The button and sheet that fill the table from a list. `onUnread` gets the rows that were left out. */
export function PasteSpecials({ onUnread, ...button }) {
  const { t } = useTranslation('planner');
  const [isOpen, setOpen] = useState(false);
  const [text, setText] = useState('');
  const reading = useReadSpecials(useTypedDeal().business.id);
  const { addSpecials } = useChosenProducts();

  function onSuccess({ specials, unread }) {
    if (!addSpecials(specials)) return;
    if (specials.length > 0) toast(t('paste.added', { count: specials.length }));
    if (unread.length === 0) setText('');
    onUnread(unread);
    setOpen(false);
  }

  async function readFile() {
    const file = await pickFile();
    if (file) reading.mutate({ file }, { onSuccess });
  }

  const isBusyWith = (source) => reading.isPending && source in reading.variables;
  const buttons = (
    <>
      <Button
        needsNetwork
        label={t('paste.add')}
        disabled={!text.trim()}
        busy={isBusyWith('text')}
        onPress={() => reading.mutate({ text }, { onSuccess })}
      />
      <Button
        needsNetwork
        variant="secondary"
        icon="document-text-outline"
        label={t('paste.file')}
        busy={isBusyWith('file')}
        onPress={readFile}
      />
    </>
  );

  return (
    <>
      <Button
        label={t('paste.open')}
        icon="clipboard-outline"
        onPress={() => setOpen(true)}
        {...button}
      />
      <Sheet
        visible={isOpen}
        title={t('paste.open')}
        footer={buttons}
        onClose={() => setOpen(false)}
      >
        <Input
          autoFocus
          multiline
          rows={8}
          autoCorrect={false}
          label={t('paste.label')}
          hint={t('paste.hint')}
          placeholder={t('paste.example')}
          value={text}
          onChangeText={setText}
        />
        <ErrorNotice error={reading.error} />
      </Sheet>
    </>
  );
}
