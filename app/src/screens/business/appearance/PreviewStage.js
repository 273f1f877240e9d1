import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, makeStyles, Sheet, Stack, useLayout, useTheme } from '../../../components/kit';
import { PREVIEW_HEIGHT, ShopPreview } from './ShopPreview';

const PHONE_WIDTH = 375;

/** Holds the preview in view while the fields scroll, made as small as its room demands. */
export function PreviewStage({ shop, style }) {
  const { t } = useTranslation('appearance');
  const theme = useTheme();
  const styles = useStyles();
  const { contentWidth } = useLayout();
  const [scheme, setScheme] = useState(theme.scheme);
  const [scale, setScale] = useState(0);
  const [isEnlarged, setEnlarged] = useState(false);
  const otherScheme = scheme === 'dark' ? 'light' : 'dark';

  function fit({ nativeEvent: { layout } }) {
    const room = Math.max(0, layout.height - 2 * theme.space.md);
    setScale(Math.min(1, room / PREVIEW_HEIGHT));
  }

  return (
    <View style={[styles.stage, style]} onLayout={fit}>
      <ShopPreview
        shop={shop}
        scheme={scheme}
        width={PHONE_WIDTH}
        style={[styles.phone, { transform: [{ scale }] }]}
      />
      <Stack gap="sm" style={styles.tools}>
        <IconButton
          variant="secondary"
          icon={scheme === 'dark' ? 'sunny-outline' : 'moon-outline'}
          label={t(`preview.${otherScheme}`)}
          onPress={() => setScheme(otherScheme)}
        />
        {scale < 1 && (
          <IconButton
            variant="secondary"
            icon="expand-outline"
            label={t('preview.enlarge')}
            onPress={() => setEnlarged(true)}
          />
        )}
      </Stack>
      <Sheet visible={isEnlarged} title={t('preview.title')} onClose={() => setEnlarged(false)}>
        <ShopPreview
          shop={shop}
          scheme={scheme}
          width={Math.min(PHONE_WIDTH, contentWidth)}
          style={styles.enlarged}
        />
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.line,
    borderRadius: radius.lg,
  },
  phone: { position: 'absolute' },
  tools: { position: 'absolute', top: space.sm, right: space.sm },
  enlarged: { alignSelf: 'center' },
}));
