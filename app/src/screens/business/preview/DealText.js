import { descriptionIn } from '@lukluk/domain/deals/wording';
import { Card, Text } from '../../../components/kit';
import { useLanguage } from '../../../stores/preferences';

/** What shoppers would read on a deal's own page, which a preview cannot open. */
export function DealText({ deal, title }) {
  const description = descriptionIn(useLanguage(), deal);
  if (!description) return null;
  return (
    <Card gap="xs">
      {title ? <Text variant="strong">{title}</Text> : null}
      <Text>{description}</Text>
    </Card>
  );
}
