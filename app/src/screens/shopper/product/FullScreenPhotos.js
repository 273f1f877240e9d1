import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindow, IconButton, makeStyles, Picture, ShopTheme } from '../../../components/kit';
import { Carousel } from './Carousel';

function Photos({ onClose, ...carousel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View style={[styles.window, { paddingTop: top, paddingLeft: left }]}>
      <StatusBar style="light" />
      <Carousel
        {...carousel}
        width={width - left - right}
        height={height - top - bottom}
        renderPicture={(url, label) => (
          <>
            {/* The smaller size is on the device already, and shows while the full one loads. */}
            <Picture url={url} size="screen" fit="contain" label={label} style={styles.photo} />
            <Picture url={url} size="full" fit="contain" fallback={false} style={styles.photo} />
          </>
        )}
      />
      <IconButton
        icon="close"
        variant="secondary"
        label={t('actions.close')}
        onPress={onClose}
        style={[styles.close, { top, right }]}
      />
    </View>
  );
}

export function FullScreenPhotos({ title, ...photos }) {
  return (
    <FullWindow isStep title={title} onClose={photos.onClose}>
      <ShopTheme scheme="dark">
        <Photos {...photos} />
      </ShopTheme>
    </FullWindow>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  window: { flex: 1, backgroundColor: colors.ground },
  photo: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  close: { position: 'absolute', margin: space.md },
}));
