import { decideOnPicture } from '@lukluk/domain/operator/endpoints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles, Picture, Row, Touchable } from '../../components/kit';
import { ActSheet } from './ActButton';

/** Thumbnails, each of which opens larger, to be hidden. */
export function Pictures({ urls }) {
  const { t } = useTranslation('operator');
  const styles = useStyles();
  const [opened, setOpened] = useState(null);
  if (urls.length === 0) return null;
  return (
    <Row wrap>
      {urls.map((url, index) => (
        <Touchable
          key={url}
          label={t('picture', { number: index + 1 })}
          onPress={() => setOpened(url)}
        >
          <Picture url={url} size="thumb" style={styles.thumbnail} />
        </Touchable>
      ))}
      {opened && (
        <ActSheet
          kind="hidePicture"
          endpoint={decideOnPicture}
          body={{ url: opened, hidden: true }}
          onClose={() => setOpened(null)}
        >
          <Picture url={opened} size="screen" fit="contain" style={styles.large} />
        </ActSheet>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  thumbnail: { width: 64, height: 64, borderRadius: radius.sm },
  large: { height: 220, borderRadius: radius.md },
}));
