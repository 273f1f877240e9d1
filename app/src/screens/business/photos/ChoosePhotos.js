import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Columns,
  EmptyState,
  Footnote,
  ListGroup,
  ListRow,
  makeStyles,
  OfflineReason,
  Stack,
  Text,
  useLayout,
} from '../../../components/kit';
import { canDropFiles, pickFolder, pickPhotoFiles } from '../../../platform/manyFiles';

const NAMINGS = ['sku', 'name', 'more', 'folder'];

function Namings() {
  const { t } = useTranslation('photos', { keyPrefix: 'naming' });
  return (
    <Card>
      <Text variant="heading">{t('title')}</Text>
      {NAMINGS.map((naming) => (
        <Stack key={naming} gap="none">
          <Text variant="strong">{t(`${naming}.example`)}</Text>
          <Footnote>{t(`${naming}.meaning`)}</Footnote>
        </Stack>
      ))}
    </Card>
  );
}

/** The screen before any photo is chosen. `isOver` while files are held over it. */
export function ChoosePhotos({ businessId, batch: { take, matching }, isOver }) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const offersDrop = useLayout().isWide && canDropFiles;
  const title = offersDrop ? 'choose.drop' : 'choose.title';
  return (
    <Columns>
      <Column share={3}>
        <Card highlighted={isOver} style={offersDrop && [styles.zone, isOver && styles.over]}>
          <EmptyState
            icon="images-outline"
            title={t(matching.isPending ? 'choose.matching' : title)}
            message={t('choose.message')}
          >
            <Button
              needsNetwork
              label={t('choose.files')}
              busy={matching.isPending}
              onPress={() => take(pickPhotoFiles())}
            />
            <Button
              needsNetwork
              variant="secondary"
              label={t('choose.folder')}
              disabled={matching.isPending}
              onPress={() => take(pickFolder())}
            />
          </EmptyState>
          <OfflineReason />
        </Card>
      </Column>
      <Column share={2}>
        <ListGroup>
          <ListRow
            icon="camera-outline"
            title={t('camera.title')}
            subtitle={t('camera.about')}
            to={{ screen: 'TakePhotos', params: { businessId } }}
          />
        </ListGroup>
        <Namings />
      </Column>
    </Columns>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  zone: {
    minHeight: 372,
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  over: { backgroundColor: colors.brandSoft, borderColor: colors.brandText },
}));
