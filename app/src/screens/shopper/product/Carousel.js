import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, IconButton, makeStyles } from '../../../components/kit';
import { Pager } from '../../../platform/Pager';
import { TOUCH_SIZE } from '../../../theme/tokens';

/** Pictures to swipe or step through. Only the one in view and its neighbours are downloaded. */
export function Carousel({ urls, index, onIndexChange, isCovered, renderPicture, ...box }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const step = (by) => () => onIndexChange((index + by + urls.length) % urls.length);
  return (
    <View style={box}>
      <Pager index={index} onIndexChange={onIndexChange} isCovered={isCovered} {...box}>
        {urls.map((url, position) => (
          <View key={position} style={box}>
            {Math.abs(position - index) <= 1 &&
              renderPicture(url, t('gallery.photo', { number: position + 1, total: urls.length }))}
          </View>
        ))}
      </Pager>
      {urls.length > 1 && (
        <>
          <IconButton
            icon="chevron-back"
            variant="secondary"
            label={t('gallery.previous')}
            onPress={step(-1)}
            style={[styles.arrow, styles.previous]}
          />
          <IconButton
            icon="chevron-forward"
            variant="secondary"
            label={t('gallery.next')}
            onPress={step(1)}
            style={[styles.arrow, styles.next]}
          />
          <Badge tone="plain" label={`${index + 1} / ${urls.length}`} style={styles.position} />
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  arrow: { position: 'absolute', top: '50%', marginTop: -TOUCH_SIZE / 2 },
  previous: { left: space.sm },
  next: { right: space.sm },
  position: { position: 'absolute', right: space.md, bottom: space.md },
}));
