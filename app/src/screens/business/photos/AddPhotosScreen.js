import { useTranslation } from 'react-i18next';
import {
  Button,
  confirm,
  ErrorNotice,
  FooterActions,
  IconButton,
  Notice,
  OfflineReason,
  Row,
  Screen,
} from '../../../components/kit';
import { isRefusal } from '../../../api/failures';
import { pickPhotoFiles, useDroppedFiles } from '../../../platform/manyFiles';
import { ChoosePhotos } from './ChoosePhotos';
import { Matches } from './Matches';
import { SendingState } from './SendingState';
import { useChosenFiles } from './useChosenFiles';

function Footer({ batch, onDone }) {
  const { t } = useTranslation('photos');
  const { ready, added } = batch.standings;

  async function clear() {
    const count = batch.photos.length - added.length;
    const isSure =
      count === 0 ||
      (await confirm({
        title: t('leaving.question', { count }),
        message: t('leaving.message'),
        confirmLabel: t('leaving.confirm', { count }),
      }));
    if (isSure) batch.clear();
    return isSure;
  }

  if (batch.isSending) {
    return (
      <Row gap="lg">
        <SendingState batch={batch} />
        <Button variant="secondary" label={t('sending.pause')} onPress={batch.stop} />
      </Row>
    );
  }
  return (
    <FooterActions>
      <ErrorNotice title={t('sending.stopped')} error={batch.interruption} />
      <OfflineReason />
      {ready.length > 0 ? (
        <Row>
          <Button variant="secondary" label={t('actions.cancel')} onPress={clear} />
          <Button
            grow
            needsNetwork
            label={t('send', { count: ready.length })}
            onPress={batch.send}
          />
        </Row>
      ) : (
        <Button
          variant={batch.isFinished ? 'primary' : 'secondary'}
          label={t('actions.done')}
          onPress={async () => (await clear()) && onDone()}
        />
      )}
    </FooterActions>
  );
}

export function AddPhotosScreen({ route, navigation }) {
  const { businessId } = route.params;
  const { t } = useTranslation('photos');
  const batch = useChosenFiles(businessId);
  const isOver = useDroppedFiles(batch.take);
  const { error, variables, mutate, isPending } = batch.matching;
  const failure = (
    <ErrorNotice error={error} onRetry={isRefusal(error) ? undefined : () => mutate(variables)} />
  );

  if (batch.photos.length === 0) {
    return (
      <Screen title={t('title')} width="wide">
        {batch.areFilesLost && (
          <Notice title={t('interrupted.title')} message={t('interrupted.message')}>
            <Button
              small
              variant="secondary"
              label={t('interrupted.forget')}
              onPress={batch.clear}
            />
          </Notice>
        )}
        {failure}
        <ChoosePhotos {...{ businessId, batch, isOver }} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      width="wide"
      scroll={false}
      actions={
        <IconButton
          variant="secondary"
          icon="add"
          label={t('choose.more')}
          busy={isPending}
          onPress={() => batch.take(pickPhotoFiles())}
        />
      }
      footer={<Footer batch={batch} onDone={navigation.goBack} />}
    >
      <Matches businessId={businessId} batch={batch} notices={failure} />
    </Screen>
  );
}
