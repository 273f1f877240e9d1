import { phaseAt } from '@lukluk/domain/deals/phases';
import { dealReplacing } from '@lukluk/domain/deals/planner/inputs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Form, SubmitButton, useForm } from '../../../components/form';
import {
  Button,
  Content,
  FooterActions,
  makeStyles,
  Screen,
  toast,
  useLayout,
} from '../../../components/kit';
import { useSaveDeal } from '../../../services/planner';
import { serverNow } from '../../../stores/serverClock';
import { showPapers } from '../planner/DealPapers';
import { useDealActions } from '../planner/useDealActions';
import { DealPreview } from './DealPreview';
import { choosesProducts, inputOf, valuesOf } from './dealValues';
import { ProductFields } from './ProductFields';
import { ScheduleFields } from './ScheduleFields';
import { TypedDeal } from './TypedDeal';
import { useSteepCutCheck } from './useSteepCutCheck';
import { useUnreadRows } from './useUnreadRows';
import { DetailFields, TitleFields } from './WordingFields';

const PREVIEW_WIDTH = 375;

function DeleteDeal({ deal, timezone }) {
  const { t } = useTranslation('planner');
  const { goBack } = useNavigation();
  const { remove } = useDealActions(deal, timezone, { onRemoved: goBack });
  return (
    <Button
      small
      needsNetwork
      variant="danger"
      icon="trash-outline"
      label={t('remove.label')}
      {...remove}
    />
  );
}

function useDealForm({ id: businessId, timezone }, deal, start, unread) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSaveDeal({ businessId, id: deal?.id });
  const checkSteepCuts = useSteepCutCheck(businessId, deal);

  function offerPapers(saved) {
    function onPress() {
      navigation.navigate('DealPlanner', { businessId });
      showPapers(saved);
    }
    toast(t('saved'), { action: { label: t('dealPapers:open'), onPress } });
  }

  return useForm({
    schema: dealReplacing(deal),
    initialValues: start,
    toInput: (values) => inputOf(values, timezone),
    version: deal?.version,
    valuesOf: (saved) => valuesOf(saved, timezone),
    isLong: true,
    draftKey: `deal/${businessId}/${deal?.id ?? 'new'}`,
    namespace: 'planner',
    async onSubmit(input, values) {
      if (choosesProducts(values)) await unread.check();
      await checkSteepCuts(inputOf(values, timezone));
      const saved = await save.mutateAsync(input);
      offerPapers(saved);
      navigation.goBack();
      return saved;
    },
  });
}

/** The form of `deal`, or of a new one. `start` is what its fields hold at first. */
export function DealForm({ business, deal, start }) {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { isWide, contentWidth, gutter } = useLayout('wide');
  const unread = useUnreadRows();
  const form = useDealForm(business, deal, start, unread);
  const input = inputOf(form.values, business.timezone);
  const phase = phaseAt(input, serverNow());
  const column = [styles.column, { paddingHorizontal: gutter }];
  const preview = <DealPreview width={isWide ? PREVIEW_WIDTH : contentWidth} />;
  const formWidth = isWide ? contentWidth - PREVIEW_WIDTH - 2 * gutter : contentWidth;

  return (
    <Screen
      title={t(deal ? 'editDeal' : 'newDeal')}
      width="wide"
      scroll={false}
      footer={
        <FooterActions>
          <SubmitButton form={form} label={deal ? undefined : t(`create.${phase}`)} />
        </FooterActions>
      }
    >
      <TypedDeal business={business} stored={deal} input={input}>
        <Content style={styles.columns}>
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.fields}>
            <Form form={form} gap="xl" style={column}>
              <TitleFields business={business} />
              <ScheduleFields
                timezone={business.timezone}
                schedule={form.values.schedule}
                repeats={Boolean(input.repeat)}
              />
              <ProductFields width={formWidth} unread={unread} />
              <DetailFields business={business} />
              {!isWide && preview}
              {deal && <DeleteDeal deal={deal} timezone={business.timezone} />}
            </Form>
          </ScrollView>
          {isWide && (
            <ScrollView style={styles.beside} contentContainerStyle={column}>
              {preview}
            </ScrollView>
          )}
        </Content>
      </TypedDeal>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  columns: { flex: 1, flexDirection: 'row', paddingHorizontal: 0 },
  fields: { flex: 1 },
  column: { paddingTop: space.sm, paddingBottom: space.xl },
  beside: { flexGrow: 0, width: PREVIEW_WIDTH + 2 * space.xl },
}));
