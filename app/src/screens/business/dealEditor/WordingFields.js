import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form';
import { Card, Section } from '../../../components/kit';
import { PictureField } from '../../../components/media/PictureField';

export function TitleFields({ business: { bilingual } }) {
  const { t } = useTranslation('planner');
  return (
    <Card gap="lg">
      <TextField name="title" label={t('wording.title')} placeholder={t('wording.example')} />
      {bilingual && <TextField name="titleFr" label={t('wording.titleFr')} />}
    </Card>
  );
}

export function DetailFields({ business: { bilingual } }) {
  const { t } = useTranslation('planner');
  return (
    <Section title={t('wording.heading')} hint={t('wording.optional')}>
      <Card gap="lg">
        <TextField name="description" label={t('wording.description')} multiline />
        {bilingual && (
          <TextField name="descriptionFr" label={t('wording.descriptionFr')} multiline />
        )}
        <PictureField
          name="imageUrl"
          label={t('wording.picture')}
          hint={t('wording.pictureHint')}
          fit="cover"
        />
      </Card>
    </Section>
  );
}
