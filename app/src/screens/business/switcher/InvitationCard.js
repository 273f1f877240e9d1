import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../../../components/catalog/ShopLogo';
import {
  Badge,
  Button,
  Card,
  confirm,
  ErrorNotice,
  Footnote,
  OfflineReason,
  Row,
  Stack,
  Text,
  toast,
} from '../../../components/kit';
import { useAcceptInvitation, useDeclineInvitation } from '../../../services/members';

export function InvitationCard({ invitation }) {
  const { t } = useTranslation('businesses');
  const navigation = useNavigation();
  const { shop, role } = invitation;
  const { name } = shop;
  const accept = useAcceptInvitation(invitation, () => {
    toast(t('switcher.joined', { name }));
    navigation.navigate('Dashboard', { businessId: shop.id });
  });
  const decline = useDeclineInvitation(invitation);

  async function askThenDecline() {
    const title = t('switcher.declineTitle', { name });
    if (await confirm({ title, confirmLabel: t('switcher.decline'), destructive: true })) {
      decline.mutate();
    }
  }

  return (
    <Card highlighted>
      <Row gap="md">
        <ShopLogo shop={shop} />
        <Stack gap="xs" grow>
          <Text variant="subheading" level={2}>
            {name}
          </Text>
          <Badge
            tone="info"
            icon="mail"
            label={t('switcher.invitedAs', { role: t(`roles.${role}`) })}
          />
        </Stack>
      </Row>
      <Footnote>{t(`roleHints.${role}`)}</Footnote>
      <ErrorNotice error={accept.error ?? decline.error} />
      <Row>
        <Button
          grow
          needsNetwork
          variant="secondary"
          label={t('switcher.decline')}
          busy={decline.isPending}
          onPress={askThenDecline}
        />
        <Button
          grow
          needsNetwork
          label={t('switcher.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate()}
        />
      </Row>
      <OfflineReason />
    </Card>
  );
}
