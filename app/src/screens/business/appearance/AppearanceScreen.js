import { businessChanges, isWithheld, readColor } from '@lukluk/domain/businesses/schemas';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Form, SubmitButton, useForm } from '../../../components/form';
import {
  Content,
  FooterActions,
  IconButton,
  makeStyles,
  Screen,
  toast,
  useLayout,
} from '../../../components/kit';
import { useBusiness, useUpdateBusiness } from '../../../services/businesses';
import { ColorFields, HeaderFields, LayoutField } from './AppearanceFields';
import { PreviewStage } from './PreviewStage';

const lookOf = ({ logoUrl, coverUrl, tagline, themeColor, accentColor, layout }) => ({
  logoUrl,
  coverUrl,
  tagline,
  themeColor,
  accentColor,
  layout,
});

/** A colour that is only half typed shows as the saved one. */
const dressed = (business, look) => ({
  ...business,
  ...look,
  themeColor: readColor(look.themeColor) ?? business.themeColor,
  accentColor: look.accentColor && (readColor(look.accentColor) ?? business.accentColor),
});

export function AppearanceScreen({ route, navigation }) {
  const { t } = useTranslation('appearance');
  const styles = useStyles();
  const { isWide } = useLayout();
  const { businessId } = route.params;
  const business = useBusiness(businessId).data;
  const update = useUpdateBusiness(businessId);
  const viewCatalog = {
    label: t('menu.Shop', { ns: 'businesses' }),
    onPress: () => navigation.navigate('Shop', { slug: business.slug }),
  };
  const form = useForm({
    schema: businessChanges,
    initialValues: lookOf(business),
    valuesOf: lookOf,
    version: business.version,
    draftKey: `appearance/${businessId}`,
    async onSubmit(look) {
      const saved = await update.mutateAsync(look);
      toast(t('saved'), { action: isWithheld(saved) ? undefined : viewCatalog });
      return saved;
    },
  });

  return (
    <Screen
      title={t('title')}
      width="wide"
      scroll={false}
      actions={
        form.dirty && (
          <IconButton
            icon="arrow-undo-outline"
            label={t('undo')}
            onPress={() => form.resetForm()}
          />
        )
      }
      footer={
        <FooterActions>
          <SubmitButton form={form} />
        </FooterActions>
      }
    >
      <Content style={[styles.editor, isWide && styles.sideBySide]}>
        <PreviewStage
          shop={dressed(business, form.values)}
          style={isWide ? styles.stageBeside : styles.stageAbove}
        />
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.fields}>
          <Form form={form} gap="md" style={styles.form}>
            <ColorFields />
            <HeaderFields />
            <LayoutField />
          </Form>
        </ScrollView>
      </Content>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  editor: { flex: 1, gap: space.md },
  sideBySide: { flexDirection: 'row', gap: space.xl },
  stageAbove: { flex: 4 },
  stageBeside: { flex: 7, marginBottom: space.lg },
  fields: { flexGrow: 5, flexBasis: 0 },
  form: { paddingBottom: space.lg },
}));
