import { pictureUrlAt } from '@lukluk/domain/media/pictures';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../api/ApiContext';
import { makeStyles } from '../../context/ThemeContext';
import { useOnline } from '../../services/connection';
import { Icon } from './Icon';

/**
 * A stored picture in one of PICTURE_SIZES, or a local one, in a box that `style` sizes. With no
 * `url`, or one that fails, it shows `fallback`. Without a `label` it counts as decoration.
 */
export function Picture({ url, size = 'card', fit = 'cover', label, fallback, style, ...props }) {
  const api = useApi();
  const styles = useStyles();
  // A picture that failed offline gets another try once the connection is back.
  const attempt = `${url} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState(null);
  return (
    <View aria-hidden={!label} style={[styles.box, style]}>
      {url && failedAttempt !== attempt ? (
        <Image
          source={{ uri: api.urlOf(pictureUrlAt(url, size)) }}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          contentFit={fit}
          recyclingKey={url}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
          {...props}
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
