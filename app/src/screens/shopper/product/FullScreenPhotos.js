import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { IconButton, makeStyles, Picture, ShopTheme } from '../../../components/kit';
import { Carousel } from './Carousel';

// A modal covers the whole window, whatever insets are left where it is declared.
const INSETS = initialWindowMetrics?.insets ?? { top: 0, bottom: 0 };

function Photos({ onClose, ...carousel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  return (
    <View style={styles.window}>
      <Carousel
        {...carousel}
        width={width}
        height={height - INSETS.top - INSETS.bottom}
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
        style={styles.close}
      />
    </View>
  );
}

export function FullScreenPhotos({ title, ...photos }) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={photos.onClose}
    >
      <ShopTheme scheme="dark">
        <Photos {...photos} />
      </ShopTheme>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  window: { flex: 1, paddingTop: INSETS.top, backgroundColor: colors.ground },
  photo: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  close: { position: 'absolute', top: INSETS.top + space.md, right: space.md },
}));
