import { Text } from './Text';

export function Wordmark({ level = 0 }) {
  return (
    <Text variant="title" level={level}>
      luk
      <Text variant="title" level={0} color="brandText">
        luk
      </Text>
    </Text>
  );
}
