import { pathTo } from '@lukluk/domain/catalog/categoryTree';
import { dotted, priceText } from '@lukluk/domain/catalog/wording';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { CategoryPicker } from '../../../components/inventory/CategoryPicker';
import { useOwnTree } from '../../../components/inventory/hooks';
import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  Footnote,
  hasContent,
  IconButton,
  IconTile,
  makeStyles,
  NextPageState,
  OfflineReason,
  QueryPlaceholder,
  Row,
  Screen,
  Text,
} from '../../../components/kit';
import { DeniedNotice } from '../../../components/media/DeniedNotice';
import { usePicturePicker } from '../../../components/media/usePicturePicker';
import { useMatchCount } from '../../../services/inventory';
import { usePhotoBatch, useResumption } from '../../../services/photos/batch';
import { useLanguage } from '../../../stores/preferences';
import { PhotoList } from './PhotoList';
import { SendingState } from './SendingState';
import { useProductsWithoutPhoto } from './useProductsWithoutPhoto';

function Subject({ product }) {
  const styles = useStyles();
  const nameOf = useNameOf();
  const path = pathTo(useOwnTree(product.businessId), product.categoryId);
  return (
    <Card gap="sm" aria-live="polite" style={styles.subject}>
      <IconTile name="camera-outline" size={56} />
      <Footnote align="center">{path.map(nameOf).join(' › ')}</Footnote>
      <Text variant="title" level={2} align="center">
        {nameOf(product)}
      </Text>
      <Text color="muted" align="center">
        {dotted(product.sku, priceText(useLanguage(), product.priceVt))}
      </Text>
    </Card>
  );
}

function NoSubject({ walk: { query, skippedCount, startAgain } }) {
  const { t } = useTranslation('photos', { keyPrefix: 'camera' });
  if (!hasContent(query) || query.isPlaceholderData) return <QueryPlaceholder query={query} />;
  if (query.hasNextPage) return <NextPageState query={query} />;
  return (
    <EmptyState icon="checkmark-circle" title={t(skippedCount > 0 ? 'atEnd' : 'noneLeft')}>
      {skippedCount > 0 && (
        <Button variant="secondary" label={t('seeSkipped')} onPress={startAgain} />
      )}
    </EmptyState>
  );
}

function Shutter({ walk, onTake }) {
  const { t } = useTranslation('photos');
  return (
    <>
      <OfflineReason />
      <Button
        needsNetwork
        icon="camera-outline"
        label={t('inventory:pictures.take')}
        onPress={() => onTake('camera')}
      />
      <Row>
        <IconButton
          variant="secondary"
          icon="arrow-back"
          label={t('camera.unskip')}
          disabled={walk.skippedCount === 0}
          onPress={walk.unskip}
        />
        <Button
          small
          grow
          needsNetwork
          variant="secondary"
          label={t('camera.choose')}
          onPress={() => onTake('library')}
        />
        <Button small grow variant="secondary" label={t('camera.skip')} onPress={walk.skip} />
      </Row>
    </>
  );
}

/** Shows the next product as soon as a photo is taken, and uploads meanwhile. */
export function TakePhotosScreen({ route, navigation }) {
  const { businessId, category } = route.params;
  const { t } = useTranslation('photos');
  const batch = usePhotoBatch(businessId, 'camera');
  const walk = useProductsWithoutPhoto(businessId, category, batch.photos);
  const count = useMatchCount(businessId, { category, noPhoto: true }).data?.count;
  useResumption(batch, addAndSend);
  const { pick, isCameraDenied } = usePicturePicker('photo', addPhoto);
  const { product } = walk;

  function addAndSend(photos) {
    batch.add(photos);
    batch.send();
  }

  function addPhoto([file], subject) {
    if (!file) return;
    addAndSend([{ id: `${subject.id} ${file.uri}`, file, product: subject, isPlacedByHand: true }]);
  }

  const take = async (source) => addPhoto(await pick(source, 1, product), product);

  function placeAndSend(photo, chosen) {
    batch.place(photo, chosen);
    batch.send();
  }

  const header = (
    <>
      <Row wrap justify="space-between">
        <CategoryPicker
          businessId={businessId}
          value={category}
          onChange={(id) => navigation.setParams({ category: id ?? undefined })}
        />
        {count > 0 && <Text color="muted">{t('camera.left', { count })}</Text>}
      </Row>
      {isCameraDenied && <DeniedNotice />}
      <ErrorNotice title={t('sending.stopped')} error={batch.interruption} onRetry={batch.send} />
      {product ? <Subject product={product} /> : <NoSubject walk={walk} />}
      {batch.isSending && (
        <Row>
          <SendingState batch={batch} />
        </Row>
      )}
    </>
  );
  const { added, failed, noRoom, ready } = batch.standings;
  return (
    <Screen
      title={t('camera.title')}
      scroll={false}
      footer={product && <Shutter walk={walk} onTake={take} />}
    >
      <PhotoList
        businessId={businessId}
        photos={[...added, ...ready, ...noRoom, ...failed].reverse()}
        header={header}
        onPlace={placeAndSend}
        onRemove={batch.remove}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  subject: { alignItems: 'center', paddingVertical: space.xl },
}));
