import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pressedState } from '../../platform/ariaStates';
import { movedTo } from '../../utils/lists';
import { useFormField } from '../form';
import { Field, IconButton, makeStyles, Picture, Row, Stack, Text, Touchable } from '../kit';
import { PickButtons } from './PickButtons';
import { pictureTraits } from './Thumbnails';
import { UploadStatus } from './UploadStatus';
import { usePictureUploads } from './usePictureUploads';

/** The stored pictures, over the buttons that move or remove the chosen one. */
function Arrangement({ urls, onChange }) {
  const { t } = useTranslation('inventory');
  const styles = useStyles();
  const [tapped, setTapped] = useState(null);
  const place = Math.max(0, urls.indexOf(tapped));
  const chosen = urls[place];
  const nameAt = (index) => t(index === 0 ? 'pictures.main' : 'pictures.nth', { place: index + 1 });

  function moveTo(index) {
    setTapped(chosen);
    onChange(movedTo(urls, chosen, index));
  }

  return (
    <Stack gap="xs">
      <Row wrap gap="none">
        {urls.map((url, index) => (
          <Touchable
            key={url}
            label={nameAt(index)}
            {...pressedState(url === chosen)}
            onPress={() => setTapped(url)}
            style={[styles.tile, url === chosen && styles.chosen]}
          >
            <Picture url={url} size="card" style={styles.picture} />
          </Touchable>
        ))}
      </Row>
      <Row gap="none">
        <Text variant="label" grow>
          {nameAt(place)}
        </Text>
        <IconButton
          icon="arrow-back"
          label={t('pictures.earlier')}
          disabled={place === 0}
          onPress={() => moveTo(place - 1)}
        />
        <IconButton
          icon="arrow-forward"
          label={t('pictures.later')}
          disabled={place === urls.length - 1}
          onPress={() => moveTo(place + 1)}
        />
        <IconButton
          variant="danger"
          icon="trash-outline"
          label={t('pictures.remove')}
          onPress={() => onChange(urls.filter((url) => url !== chosen))}
        />
      </Row>
    </Stack>
  );
}

/** A form's field that holds the addresses of up to `max` pictures, in order. */
export function PicturesField({ name, label, max }) {
  const { t } = useTranslation('inventory');
  const { value: urls, error, onChange } = useFormField(name, pictureTraits(label));
  const uploader = usePictureUploads(name, (url) => onChange([...new Set([...urls, url])]));
  const room = max - urls.length - uploader.uploads.length;
  return (
    <Field label={label} hint={t('pictures.hint', { max })} error={error}>
      <Stack gap="sm">
        {urls.length > 0 && <Arrangement urls={urls} onChange={onChange} />}
        <UploadStatus uploader={uploader} />
        <Row wrap>
          <PickButtons
            label={t('pictures.add')}
            disabled={room <= 0}
            onPick={(source) => uploader.pick(source, room)}
          />
        </Row>
      </Stack>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: { width: '25%', maxWidth: 128, padding: space.xs, borderRadius: radius.md },
  chosen: { boxShadow: `inset 0 0 0 2px ${colors.brandText}`, backgroundColor: colors.brandSoft },
  picture: { aspectRatio: 1, borderRadius: radius.md - space.xs },
}));
