import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Card } from './Card';
import { Row, Stack } from './layout';

/** A grey block in the shape of content that is on its way. */
export function Skeleton({ width, height = 14, radius = 'sm', style }) {
  const theme = useTheme();
  const look = { backgroundColor: theme.colors.line, borderRadius: theme.radius[radius] };
  return <View style={[look, { width, height }, style]} />;
}

export function SkeletonList({ count = 4 }) {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (count + 1) }}>
          <Row gap="md">
            <Skeleton width={52} height={52} radius="md" />
            <Stack gap="sm" grow>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={10} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
