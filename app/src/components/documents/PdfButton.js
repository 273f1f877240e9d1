import { LANGUAGES } from '@lukluk/domain/text/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavePdf } from '../../services/documents';
import { Button, ErrorNotice, IconButton, OfflineReason, Sheet, Stack } from '../kit';

/** Saves or shares a quotation or a comparison as a PDF, in either language. */
export function PdfButton({ requestId, comparisonId, iconOnly, ...props }) {
  const { t, i18n } = useTranslation('documents');
  const [isChoosing, setChoosing] = useState(false);
  const save = useSavePdf({ requestId, comparisonId });
  const close = () => setChoosing(false);
  const opener = { icon: 'download-outline', onPress: () => setChoosing(true), ...props };
  return (
    <>
      {iconOnly ? (
        <IconButton label={t('title')} {...opener} />
      ) : (
        <Button variant="secondary" label={t('button')} {...opener} />
      )}
      <Sheet visible={isChoosing} title={t('title')} onClose={close}>
        <Stack gap="sm">
          {LANGUAGES.map((language) => (
            <Button
              key={language}
              needsNetwork
              variant={language === i18n.language ? 'primary' : 'secondary'}
              label={t(`inLanguage.${language}`)}
              busy={save.isPending && save.variables === language}
              onPress={() => save.mutate(language, { onSuccess: close })}
            />
          ))}
          <ErrorNotice error={save.error} />
          <OfflineReason />
        </Stack>
      </Sheet>
    </>
  );
}
