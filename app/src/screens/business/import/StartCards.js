import { UNDO_DAYS } from '@lukluk/domain/changes/kinds';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@lukluk/domain/imports/priceLists';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  Icon,
  makeStyles,
  OfflineReason,
  Row,
  Section,
  Text,
} from '../../../components/kit';
import { useExport } from '../../../services/imports';

const EXAMPLE_COLUMNS = ['sku', 'name', 'price', 'stock'];
const PROMISES = ['programs', 'matching', 'categories', 'blanks', 'preview'];

function ExampleSheet() {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  return (
    <View style={styles.sheet}>
      {EXAMPLE_COLUMNS.map((column) => (
        <View key={column} style={styles.column}>
          <Text variant="caption" color="brandText" style={[styles.cell, styles.heading]}>
            {t(`start.example.${column}.heading`)}
          </Text>
          <Text variant="small" style={styles.cell}>
            {t(`start.example.${column}.value`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ImportCard({ onChooseFile }) {
  const { t } = useTranslation('imports');
  const limits = { megabytes: MAX_IMPORT_MEGABYTES, rows: MAX_IMPORT_ROWS };
  return (
    <Card>
      <Section title={t('start.title')} hint={t('start.formats', limits)}>
        <ExampleSheet />
        {PROMISES.map((promise) => (
          <Row key={promise} align="flex-start">
            <Icon name="checkmark-circle" size={18} color="success" />
            <Text variant="small" grow>
              {t(`start.promises.${promise}`, { days: UNDO_DAYS })}
            </Text>
          </Row>
        ))}
        <Button
          needsNetwork
          icon="document-attach-outline"
          label={t('start.choose')}
          onPress={onChooseFile}
        />
        <OfflineReason />
      </Section>
    </Card>
  );
}

export function ExportCard({ businessId }) {
  const { t, i18n } = useTranslation('imports');
  const download = useExport(businessId);
  return (
    <Card>
      <Section title={t('export.title')} hint={t('export.hint')}>
        <Button
          needsNetwork
          variant="secondary"
          icon="download-outline"
          label={t('export.action')}
          busy={download.isPending}
          onPress={() => download.mutate(i18n.language)}
        />
        <ErrorNotice error={download.error} />
      </Section>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  sheet: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
  },
  column: { flexGrow: 1 },
  cell: { padding: space.sm },
  heading: { backgroundColor: colors.brandSoft },
}));
