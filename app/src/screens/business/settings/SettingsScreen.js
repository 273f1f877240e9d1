import { can } from '@lukluk/domain/businesses/roles';
import { businessChanges, vatSetup } from '@lukluk/domain/businesses/schemas';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorField } from '../../../components/businesses/ColorField';
import { Form, SubmitButton, SwitchField, useForm } from '../../../components/form';
import {
  Card,
  Column,
  Columns,
  FooterActions,
  Screen,
  Section,
  toast,
} from '../../../components/kit';
import { PictureField } from '../../../components/media/PictureField';
import { useBusiness, useUpdateBusiness } from '../../../services/businesses';
import { DeleteShop } from './DeleteShop';
import { DetailFields } from './DetailFields';
import { HoursField } from './HoursField';
import { LinkFields } from './LinkFields';
import { QuotationFields } from './QuotationFields';
import { settingsOf } from './shopValues';
import { TimezoneField } from './TimezoneField';
import { confirmVatChange, VatFields, withoutHiddenRate } from './VatFields';

/** Scrolls to a section once, as soon as it has been laid out. */
function useJumpToSection(isWanted) {
  const scrollRef = useRef(null);
  const hasJumped = useRef(false);
  function onLayout({ nativeEvent }) {
    if (!isWanted || hasJumped.current) return;
    hasJumped.current = true;
    scrollRef.current.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }
  return [scrollRef, onLayout];
}

export function SettingsScreen({ route, navigation }) {
  const { t } = useTranslation('businesses');
  const { businessId, section } = route.params;
  const business = useBusiness(businessId).data;
  const update = useUpdateBusiness(businessId);
  const [scrollRef, jumpToHours] = useJumpToSection(section === 'hours');
  const form = useForm({
    schema: businessChanges,
    initialValues: settingsOf(business),
    valuesOf: settingsOf,
    toInput: withoutHiddenRate,
    version: business.version,
    isLong: true,
    draftKey: `settings/${businessId}`,
    async onSubmit(changes) {
      await update.mutateAsync(changes);
      toast(t('saved'));
      navigation.goBack();
    },
  });

  async function save() {
    const { data: changes } = businessChanges.safeParse(withoutHiddenRate(form.values));
    const before = vatSetup.parse(form.initialValues);
    if (!changes || (await confirmVatChange(t, before, changes))) form.submitForm();
  }

  return (
    <Screen
      title={t('settings.title')}
      scrollRef={scrollRef}
      width="wide"
      footer={
        <FooterActions>
          <SubmitButton form={form} onPress={save} />
        </FooterActions>
      }
    >
      <Form form={form}>
        <Columns gap="xl">
          <Column gap="xl">
            <Section title={t('details.title')}>
              <Card gap="lg">
                <PictureField name="logoUrl" label={t('details.logo')} />
                <DetailFields />
                <LinkFields />
              </Card>
            </Section>
            <Section title={t('hours.title')} onLayout={jumpToHours}>
              <HoursField />
              <TimezoneField saved={business.timezone} />
            </Section>
          </Column>
          <Column gap="xl">
            <Section title={t('vat.title')}>
              <Card gap="lg">
                <VatFields />
              </Card>
            </Section>
            <Section title={t('settings.quotations.title')} hint={t('settings.quotations.hint')}>
              <Card gap="lg">
                <QuotationFields />
              </Card>
            </Section>
            <Section title={t('settings.catalog')}>
              <Card gap="lg">
                <ColorField name="themeColor" label={t('color.theme', { ns: 'appearance' })} />
                <SwitchField
                  name="bilingual"
                  label={t('settings.bilingual')}
                  hint={t('settings.bilingualHint')}
                />
              </Card>
            </Section>
            {can(business.role, 'deleteBusiness') && <DeleteShop business={business} />}
          </Column>
        </Columns>
      </Form>
    </Screen>
  );
}
