import { childrenOf, possibleParents } from '@lukluk/domain/catalog/categoryTree';
import { newCategory } from '@lukluk/domain/catalog/inventory/inputs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateCategory } from '../../services/inventory';
import { Form, SelectField, SubmitButton, SwitchField, useForm } from '../form';
import { Sheet, toast } from '../kit';
import { PictureField } from '../media/PictureField';
import { useCategoryOptions, useOwnTree } from './hooks';
import { NameFields } from './NameFields';

const valuesOf = (category) => ({
  nameEn: category?.nameEn ?? '',
  nameFr: category?.nameFr ?? '',
  parentId: category?.parentId ?? null,
  imageUrl: category?.imageUrl ?? null,
  visible: category?.visible ?? true,
});

/** The form of `category`, or of a new one. `save` is the mutation that takes its input. */
export function CategorySheet({ businessId, category, save, onSaved, onClose, children }) {
  const { t } = useTranslation('inventory');
  const tree = useOwnTree(businessId);
  const parents = useMemo(() => possibleParents(tree, category?.id), [tree, category]);
  const parentOptions = useCategoryOptions(parents, t('categories.topLevel'));

  /** A category goes last among siblings that it is new to. */
  function placeUnder(parentId) {
    if (parentId === undefined) return {};
    return { sortOrder: (childrenOf(tree, parentId).at(-1)?.sortOrder ?? 0) + 1 };
  }

  const form = useForm({
    schema: newCategory,
    initialValues: valuesOf(category),
    valuesOf,
    version: category?.version,
    draftKey: `category/${businessId}/${category?.id ?? 'new'}`,
    async onSubmit(input) {
      const saved = await save.mutateAsync({ ...input, ...placeUnder(input.parentId) });
      onSaved?.(saved);
      onClose();
      toast(t('saved'));
      return saved;
    },
  });

  return (
    <Sheet
      title={t(category ? 'categories.edit' : 'categories.add')}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        <NameFields />
        <SelectField name="parentId" label={t('fields.parent')} options={parentOptions} />
        <PictureField
          name="imageUrl"
          label={t('fields.imageUrl')}
          hint={t('categories.pictureHint')}
        />
        <SwitchField
          name="visible"
          label={t('fields.visible')}
          hint={t('categories.visibleHint')}
        />
      </Form>
      {children}
    </Sheet>
  );
}

export function NewCategorySheet(props) {
  return <CategorySheet save={useCreateCategory(props.businessId)} {...props} />;
}
