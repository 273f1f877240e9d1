import { useTranslation } from 'react-i18next';
import { useFormField } from '../form';
import { Field, IconButton, makeStyles, Picture, Row, Stack } from '../kit';
import { PickButtons } from './PickButtons';
import { pictureTraits } from './Thumbnails';
import { UploadStatus } from './UploadStatus';
import { usePictureUploads } from './usePictureUploads';

/**
 * A form's field that holds one picture's address, or null. Its `shape`, 'square' or 'wide', and
 * its `fit` are those in which shoppers get the picture.
 */
export function PictureField({
  name,
  label,
  hint,
  shape = 'square',
  fit = shape === 'square' ? 'contain' : 'cover',
}) {
  const { t } = useTranslation('inventory');
  const styles = useStyles();
  const { value: url, error, onChange } = useFormField(name, pictureTraits(label));
  const uploader = usePictureUploads(name, onChange);
  return (
    <Field label={label} hint={hint} error={error}>
      <Stack gap="sm">
        <Row gap="md">
          <Picture url={url} label={label} fit={fit} style={[styles.picture, styles[shape]]} />
          <Row wrap grow gap="xs">
            <PickButtons
              label={t(url ? 'pictures.change' : 'actions.choose')}
              subject={label}
              disabled={uploader.uploads.length > 0}
              onPick={(source) => uploader.pick(source, 1)}
            />
            {url ? (
              <IconButton
                variant="danger"
                icon="trash-outline"
                label={t('pictures.actionOn', { action: t('actions.remove'), subject: label })}
                onPress={() => onChange(null)}
              />
            ) : null}
          </Row>
        </Row>
        <UploadStatus uploader={uploader} />
      </Stack>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  picture: { height: 72, borderWidth: 1, borderColor: colors.line, borderRadius: radius.md },
  square: { width: 72 },
  wide: { width: 112 },
}));
