import { dotted } from '@lukluk/domain/catalog/wording';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { ListGroup, ListRow } from '../../../components/kit';

/** Leads to the variants of `product`, or to giving it some. `needsSaving` if that comes first. */
export function VariantsCard({ product, needsSaving, ...row }) {
  const { t } = useTranslation('groups', { keyPrefix: 'fromProduct' });
  const nameOf = useNameOf();
  const { group, optionValues } = product ?? {};
  const about = group
    ? t('isVariant', { options: dotted(...optionValues), name: nameOf(group) })
    : t('about');
  return (
    <ListGroup>
      <ListRow
        icon="albums-outline"
        title={t(group ? 'edit' : 'add')}
        subtitle={needsSaving ? `${about} ${t('savedFirst')}` : about}
        {...row}
      />
    </ListGroup>
  );
}
