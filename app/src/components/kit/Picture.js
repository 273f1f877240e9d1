import { pictureUrlAt, sizesInPlaceOf } from '@lukluk/domain/media/pictures';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../api/ApiContext';
import { makeStyles } from '../../context/ThemeContext';
import { sizeAtFirst } from '../../platform/firstScreen';
import { Image } from '../../platform/Image';
import { useOnline } from '../../services/connection';
import { Icon } from './Icon';

/** The address to try, if one is left. Offline, any size that is on the device will do. */
function usePictureSource(url, size) {
  const isOnline = useOnline();
  // What failed gets another try when the connection comes or goes.
  const attempt = `${url} ${isOnline}`;
  const [failures, setFailures] = useState({});
  const failed = failures[attempt] ?? [];
  const source =
    url &&
    [size, ...(isOnline ? [] : sizesInPlaceOf(size))]
      .map((each) => pictureUrlAt(url, each))
      .find((address) => !failed.includes(address));
  return { source, onError: () => setFailures({ [attempt]: [...failed, source] }) };
}

/**
 * A stored picture in one of PICTURE_SIZES, or a local one, in a box that `style` sizes. With no
 * `url`, or one that fails, it shows `fallback`. Without a `label` it counts as decoration.
 */
export function Picture({ url, size = 'card', fit = 'cover', label, fallback, style }) {
  const api = useApi();
  const styles = useStyles();
  const { source, onError } = usePictureSource(url, sizeAtFirst(size));
  return (
    <View aria-hidden={!label} style={[styles.box, style]}>
      {source ? (
        <Image
          source={{ uri: api.urlOf(source) }}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          contentFit={fit}
          recyclingKey={url}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (fallback ?? <Icon name="image-outline" size={28} color="outline" />)
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
}));
