import { Card, IconTile, Stack, Text } from '../../../components/kit';

export function Step({ icon, title, message, children }) {
  return (
    <Card gap="lg">
      <IconTile name={icon} size={52} />
      <Stack gap="xs">
        <Text variant="title" level={2}>
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Stack>
      {children}
    </Card>
  );
}
