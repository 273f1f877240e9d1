import { productFields } from '@lukluk/domain/catalog/inventory/inputs';
import { addsVat } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { Form, NumberField, SubmitButton, useForm } from '../../../components/form';
import { Button, Card, Notice, Screen } from '../../../components/kit';
import { ColumnsCard } from './ColumnsCard';
import { Counts } from './Counts';
import { CreatedRows, RefusedRows, UpdatedRows } from './ReportRows';
import { SendingProgress } from './SendingProgress';

const STOCK_ANSWER = z.object({ defaultStock: productFields.stock });
const NO_ANSWER = z.object({});

function StockQuestion({ form, count }) {
  const { t } = useTranslation('imports');
  return (
    <Card highlighted>
      <Form form={form}>
        <NumberField
          name="defaultStock"
          label={t('preview.stock')}
          hint={t('preview.stockHint', { count })}
        />
      </Form>
    </Card>
  );
}

/** What importing the file would do, and the button that does it. */
export function Preview({
  business,
  fileName,
  report,
  progress,
  onChooseFile,
  onChooseFields,
  onImport,
}) {
  const { t } = useTranslation('imports');
  const count = report.created + report.updated;
  const asksStock = report.createdWithoutStock > 0;
  const form = useForm({
    schema: asksStock ? STOCK_ANSWER : NO_ANSWER,
    initialValues: { defaultStock: '' },
    onSubmit: (answers) => onImport(answers),
  });

  const action = form.isSubmitting ? (
    <SendingProgress progress={progress} afterwards={t('sending.importing')} />
  ) : (
    <SubmitButton form={form} label={t('preview.import', { count })} />
  );

  return (
    <Screen title={t('preview.title')} subtitle={fileName} footer={count > 0 && action}>
      {!report.needsColumns && <Counts report={report} />}
      {count === 0 && report.refused === 0 && <Notice message={t('preview.nothingToDo')} />}
      {asksStock && <StockQuestion form={form} count={report.createdWithoutStock} />}
      <ColumnsCard report={report} disabled={form.isSubmitting} onChoose={onChooseFields} />
      {count > 0 && business.vatRegistered && (
        <Notice
          tone="neutral"
          message={t(addsVat(business) ? 'preview.beforeVat' : 'preview.withVat')}
        />
      )}
      {!report.needsColumns && <RefusedRows report={report} />}
      <UpdatedRows report={report} />
      <CreatedRows report={report} />
      <Button
        needsNetwork
        variant="secondary"
        label={t('chooseAnother')}
        disabled={form.isSubmitting}
        onPress={onChooseFile}
      />
    </Screen>
  );
}
