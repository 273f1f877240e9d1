import { dotted } from '@lukluk/domain/catalog/wording';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useNameOf } from '../../../components/catalog/hooks';
import {
  Button,
  Card,
  Footnote,
  Icon,
  IconButton,
  makeStyles,
  Picture,
  Row,
  Stack,
  Text,
  useLayout,
  useTheme,
} from '../../../components/kit';
import { useErrorText } from '../../../i18n/errorText';
import { TOUCH_SIZE } from '../../../theme/tokens';

function Choices({ photo, label, onPlace, onFind }) {
  const { t } = useTranslation('photos');
  const nameOf = useNameOf();
  return (
    <Row wrap gap="xs">
      {photo.candidates.map((product, at) => (
        <Button
          key={at}
          small
          variant="secondary"
          label={dotted(nameOf(product), product.sku)}
          onPress={() => onPlace(photo, product)}
        />
      ))}
      <Button
        small
        variant="soft"
        icon="search-outline"
        label={t('row.find')}
        aria-label={t('row.findFor', { name: label })}
        onPress={() => onFind(photo)}
      />
    </Row>
  );
}

function Destination({ photo: { product, error } }) {
  const errorText = useErrorText('photos');
  const nameOf = useNameOf();
  const detail = error ? errorText(error) : product.sku;
  return (
    <>
      <Text variant="strong">{nameOf(product)}</Text>
      {detail ? (
        <Text variant="small" color={error ? 'danger' : 'muted'}>
          {detail}
        </Text>
      ) : null}
    </>
  );
}

function Controls({ businessId, photo, label, onPlace, onFind, onRemove }) {
  const { t } = useTranslation('photos', { keyPrefix: 'row' });
  const { colors } = useTheme();
  const styles = useStyles();
  const button = (action, icon, props) => (
    <IconButton icon={icon} color="muted" label={t(action, { name: label })} {...props} />
  );
  if (photo.isSending) {
    return (
      <ActivityIndicator aria-label={t('sending')} color={colors.brandText} style={styles.mark} />
    );
  }
  if (photo.isAdded) {
    const params = { businessId, productId: photo.product.id };
    return (
      <>
        <Icon name="checkmark-circle" size={22} color="success" />
        {button('open', 'chevron-forward', { to: { screen: 'ProductEditor', params } })}
      </>
    );
  }
  return (
    <>
      {photo.error && button('retry', 'refresh', { onPress: () => onPlace(photo, photo.product) })}
      {photo.product && button('change', 'pencil', { onPress: () => onFind(photo) })}
      {button('leaveOut', 'close', { onPress: () => onRemove(photo) })}
    </>
  );
}

/** A photo, and the product that it goes to or the ways to choose one. */
export const PhotoRow = memo(function PhotoRow(props) {
  const { photo } = props;
  const styles = useStyles();
  const { isWide } = useLayout();
  const nameOf = useNameOf();
  // One from the camera has no name.
  const path = [photo.file.folder, photo.file.name].filter(Boolean).join('/');
  const label = photo.file.name ?? nameOf(photo.product);
  const isBeside = isWide && Boolean(path);
  const choices = !photo.product && <Choices {...props} label={label} />;
  return (
    <Card role="group" aria-label={label} gap="sm" style={styles.card}>
      <Row gap="md">
        <Picture url={photo.file.uri} style={[styles.picture, choices && styles.large]} />
        <Stack grow gap={isBeside ? 'lg' : 'xxs'} style={isBeside && styles.sideBySide}>
          {path ? (
            <Footnote numberOfLines={2} style={isBeside && styles.path}>
              {path}
            </Footnote>
          ) : null}
          {isBeside && <Icon name="arrow-forward" size={16} color="muted" />}
          <Stack gap="none" grow={isBeside}>
            {photo.product && <Destination photo={photo} />}
            {isWide && choices}
          </Stack>
        </Stack>
        <Row gap="none" style={styles.controls}>
          <Controls {...props} label={label} />
        </Row>
      </Row>
      {!isWide && choices}
    </Card>
  );
});

const useStyles = makeStyles(({ radius, space }) => ({
  card: { padding: space.sm, borderRadius: radius.md },
  controls: { marginHorizontal: -space.xs },
  picture: { width: 56, height: 56, alignSelf: 'flex-start', borderRadius: radius.sm },
  large: { width: 80, height: 80 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  path: { width: 240 },
  mark: { width: TOUCH_SIZE },
}));
