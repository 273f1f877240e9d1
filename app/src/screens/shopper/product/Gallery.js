import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNameOf } from '../../../components/catalog/hooks';
import {
  makeStyles,
  Picture,
  Row,
  Stack,
  Touchable,
  useLayout,
  useStep,
} from '../../../components/kit';
import { pressedState } from '../../../platform/ariaStates';
import { Carousel } from './Carousel';
import { FullScreenPhotos } from './FullScreenPhotos';

function Thumbnails({ urls, index, onIndexChange }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  return (
    <Row wrap>
      {urls.map((url, position) => (
        <Touchable
          key={position}
          label={t('gallery.photo', { number: position + 1, total: urls.length })}
          {...pressedState(position === index)}
          onPress={() => onIndexChange(position)}
          style={[styles.thumbnail, position === index && styles.chosen]}
        >
          <Picture url={url} size="thumb" style={styles.fill} />
        </Touchable>
      ))}
    </Row>
  );
}

export function Gallery({ product, urls, width, height }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const name = useNameOf()(product);
  const { isWide } = useLayout();
  const [index, setIndex] = useState(0);
  const [view, openView, closeView] = useStep('view');
  const photos = { urls, index: Math.min(index, urls.length - 1), onIndexChange: setIndex };
  return (
    <Stack style={{ width }}>
      <View style={styles.frame}>
        <Carousel
          {...photos}
          isCovered={view === 'photos'}
          width={width}
          height={height}
          renderPicture={(url, photo) => (
            <Touchable
              label={t('gallery.enlarge', { photo })}
              onPress={() => openView('photos')}
              style={styles.fill}
            >
              <Picture url={url} size="screen" style={styles.fill} />
            </Touchable>
          )}
        />
      </View>
      {isWide && urls.length > 1 && <Thumbnails {...photos} />}
      {view === 'photos' && <FullScreenPhotos {...photos} title={name} onClose={closeView} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.lg },
  fill: { flex: 1, outlineOffset: -4 },
  thumbnail: {
    width: 64,
    height: 64,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: radius.md,
  },
  chosen: { borderColor: colors.brandText },
}));
