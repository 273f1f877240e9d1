import { typedPartOf } from '@lukluk/domain/translation/machineTexts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasContent, PlaceholderScreen } from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import { useCreateGroup, useOwnGroup, useUpdateGroup } from '../../../services/groups';
import { useOwnProduct } from '../../../services/inventory';
import { GroupForm } from './GroupForm';

function Waiting({ query }) {
  const { t } = useTranslation('groups');
  return <PlaceholderScreen query={query} title={t('variants.title')} width="wide" />;
}

function NewGroup({ business, product }) {
  const { t } = useTranslation('storefront');
  const { id, nameEn, nameFr } = typedPartOf(product);
  const variants = [{ ...product, productId: id, optionValues: [''] }];
  return (
    <GroupForm
      business={business}
      group={{ nameEn, nameFr, optionNames: [t('options.size')], variants }}
      draftKey={`group/${business.id}/from/${id}`}
      save={useCreateGroup(business.id)}
    />
  );
}

function ExistingGroup({ business, groupId }) {
  const group = useOwnGroup(business.id, groupId);
  const save = useUpdateGroup(business.id, groupId);
  if (!hasContent(group)) return <Waiting query={group} />;
  const draftKey = `group/${business.id}/${groupId}`;
  return <GroupForm group={group.data} {...{ business, draftKey, save }} />;
}

function GroupOf({ business, product }) {
  // Saving may take the product into a group or out of it, and the form must outlast that.
  const [groupId] = useState(product.group?.id);
  if (groupId) return <ExistingGroup business={business} groupId={groupId} />;
  return <NewGroup business={business} product={product} />;
}

/** The group that a product is in, or a new one that starts from it. */
export function VariantsScreen({ route }) {
  const { businessId, productId } = route.params;
  const { data: business } = useBusiness(businessId);
  const product = useOwnProduct(businessId, productId);
  if (!hasContent(product)) return <Waiting query={product} />;
  return <GroupOf business={business} product={product.data} />;
}
