import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/errorText';
import { Footnote, IconButton, makeStyles, Picture, ProgressBar, Row, Stack, Text } from '../kit';
import { DeniedNotice } from './DeniedNotice';

function Upload({ upload: { picture, progress, error }, onRetry, onDismiss }) {
  const { t } = useTranslation('inventory');
  const errorText = useErrorText();
  const styles = useStyles();
  return (
    <Row>
      <Picture url={picture.uri} style={styles.thumb} />
      {error ? (
        <>
          <Text variant="small" color="danger" role="alert" grow>
            {errorText(error)}
          </Text>
          <IconButton icon="refresh" label={t('actions.retry')} onPress={onRetry} />
        </>
      ) : (
        <Stack gap="xs" grow>
          <Footnote>{t('pictures.uploading')}</Footnote>
          <ProgressBar label={t('pictures.uploading')} value={progress} />
        </Stack>
      )}
      <IconButton icon="close" label={t('pictures.cancel')} onPress={onDismiss} />
    </Row>
  );
}

/** What `usePictureUploads` has to say: each upload's progress or failure, or a denied permission. */
export function UploadStatus({ uploader: { uploads, isCameraDenied, retry, dismiss } }) {
  const { t } = useTranslation('inventory');
  return (
    <>
      {uploads.map((upload) => (
        <Upload
          key={upload.picture.uri}
          upload={upload}
          onRetry={() => retry(upload)}
          onDismiss={() => dismiss(upload)}
        />
      ))}
      {isCameraDenied && <DeniedNotice message={t('pictures.denied.hint')} />}
    </>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  thumb: { width: 44, height: 44, borderRadius: radius.sm },
}));
