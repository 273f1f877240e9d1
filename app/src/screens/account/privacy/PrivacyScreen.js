import { UNDO_DAYS } from '@lukluk/domain/changes/kinds';
import {
  OPERATOR_RECORD_DAYS,
  RESTORE_SHOP_DAYS,
  UNUSED_PICTURE_DAYS,
} from '@lukluk/domain/operator/limits';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, QueryState, Screen, Section, Text } from '../../../components/kit';
import { writeEmail } from '../../../platform/otherApps';
import { useContactEmail } from '../../../services/operator';

const SECTIONS = ['kept', 'seen', 'device', 'time', 'choices', 'contact'];

const DAYS = {
  undoDays: UNDO_DAYS,
  shopDays: RESTORE_SHOP_DAYS,
  pictureDays: UNUSED_PICTURE_DAYS,
  recordDays: OPERATOR_RECORD_DAYS,
};

export function PrivacyScreen() {
  const { t } = useTranslation('privacy');
  return (
    <Screen title={t('title')}>
      <Text>{t('lead')}</Text>
      {SECTIONS.map((section) => (
        <Section key={section} title={t(`${section}.title`)} gap="sm">
          {t(`${section}.paragraphs`, { returnObjects: true, ...DAYS }).map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
      ))}
      <QueryState query={useContactEmail()}>
        {(email) => (
          <ListGroup>
            <ListRow icon="mail-outline" title={email} onPress={() => writeEmail(email)} />
          </ListGroup>
        )}
      </QueryState>
    </Screen>
  );
}
