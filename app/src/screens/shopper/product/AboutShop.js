import { StyleSheet } from 'react-native';
import { ShopCard } from '../../../components/catalog/ShopCard';
import { DeliveryMethods } from '../../../components/catalog/ShopDetails';
import { useContacts } from '../../../components/catalog/useContacts';
import { Button, Row, Stack } from '../../../components/kit';

/** Who sells a product, how to reach them, and how they deliver. */
export function AboutShop({ shop, style }) {
  const contacts = useContacts(shop);
  return (
    <Stack gap="lg" style={style}>
      <Stack gap="sm">
        <ShopCard shop={shop} />
        {contacts.length > 0 && (
          <Row wrap gap="xs">
            {contacts.map(({ way, icon, label, link }) => (
              <Button
                key={way}
                small
                grow
                variant="soft"
                icon={icon}
                label={label}
                style={styles.contact}
                {...link}
              />
            ))}
          </Row>
        )}
      </Stack>
      <DeliveryMethods shop={shop} />
    </Stack>
  );
}

// Three of them fit across a phone.
const styles = StyleSheet.create({ contact: { paddingHorizontal: 6 } });
