import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components/kit';
import { writeEmail } from '../../../platform/otherApps';
import { useContactEmail } from '../../../services/operator';

function Withheld(notice) {
  const { t } = useTranslation('operator');
  const email = useContactEmail().data;
  return (
    <Notice {...notice}>
      {email && (
        <Button
          small
          variant="secondary"
          label={t('owner.write')}
          onPress={() => writeEmail(email)}
        />
      )}
    </Notice>
  );
}

/** Tells a shop's members why shoppers do not find it. */
export function ListingNotice({ business, activeListings }) {
  const { t } = useTranslation('operator');
  const { suspended, suspensionReason, resembles } = business;
  if (suspended)
    return <Withheld tone="danger" title={t('owner.suspended')} message={suspensionReason} />;
  if (resembles) {
    return (
      <Withheld
        tone="warning"
        title={t('owner.nameWaits')}
        message={t('owner.resembles', { resembles })}
      />
    );
  }
  return activeListings === 0 && <Notice message={t('owner.empty')} />;
}
