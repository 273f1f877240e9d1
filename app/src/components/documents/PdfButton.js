import { LANGUAGES } from '@lukluk/domain/text/languages';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavePdf } from '../../services/documents';
import { Button, ErrorNotice, IconButton, OfflineReason, Row, Section, Sheet, Stack } from '../kit';
import { ReadOnlyLink } from './ReadOnlyLink';

function PdfChoices({ hint, save, onSaved }) {
  const { t, i18n } = useTranslation('documents');
  return (
    <Section title={t('pdf')} hint={hint}>
      <Row wrap>
        {LANGUAGES.map((language) => (
          <Button
            key={language}
            grow
            needsNetwork
            icon="download-outline"
            variant={language === i18n.language ? 'primary' : 'secondary'}
            label={t(`inLanguage.${language}`)}
            busy={save.isPending && save.variables === language}
            onPress={() => save.mutate(language, { onSuccess: onSaved })}
          />
        ))}
      </Row>
      <ErrorNotice error={save.error} />
    </Section>
  );
}

/**
 * Saves a quotation, or a comparison after the shopper's `moves`, as a PDF. On a shopper's screen, it
 * also shares it by link.
 */
export function PdfButton({ requestId, comparisonId, moves = [], iconOnly, ...props }) {
  const { t } = useTranslation('documents');
  const isShopsScreen = Boolean(useRoute().params?.businessId);
  const [isOpen, setOpen] = useState(false);
  const subject = { requestId, comparisonId };
  const hasMoves = moves.length > 0;
  const save = useSavePdf(subject, hasMoves && { moves: moves.join() });
  const close = () => setOpen(false);
  const icon = isShopsScreen ? 'download-outline' : 'share-social-outline';
  const opener = { icon, onPress: () => setOpen(true), ...props };
  return (
    <>
      {iconOnly ? (
        <IconButton label={t('title')} {...opener} />
      ) : (
        <Button variant="secondary" label={t(isShopsScreen ? 'button' : 'title')} {...opener} />
      )}
      {isOpen && (
        <Sheet title={t('title')} onClose={close}>
          <Stack gap="xl">
            <PdfChoices
              hint={comparisonId && t(hasMoves ? 'holds.ownSplit' : 'holds.comparison')}
              save={save}
              onSaved={close}
            />
            {!isShopsScreen && <ReadOnlyLink subject={subject} />}
            <OfflineReason />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
