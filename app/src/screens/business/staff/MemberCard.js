import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Card,
  Footnote,
  IconButton,
  IconTile,
  Row,
  SelectChip,
  Stack,
  Text,
  Toggle,
} from '../../../components/kit';
import { useShopTimeText } from '../../../components/quotes/hooks';
import { useOnline } from '../../../services/connection';
import { space } from '../../../theme/tokens';
import { useMemberActions } from './useMemberActions';
import { useRoleOptions } from './useRoleOptions';

function Controls({ member, name, myRole, isMe }) {
  const { t } = useTranslation('businesses');
  const roles = useRoleOptions(myRole);
  const { shown, isBusy, change, remove } = useMemberActions(member, { name, isMe });
  const disabled = !useOnline() || isBusy;
  return (
    <Row wrap justify="space-between">
      <SelectChip
        label={t('staff.roleOf', { name })}
        options={roles}
        value={shown.role}
        disabled={disabled}
        onChange={(role) => change({ role })}
      />
      <Row gap="xs">
        <Footnote aria-hidden>{t('staff.access')}</Footnote>
        <Toggle
          hideLabel
          label={t('staff.enabledFor', { name })}
          value={shown.enabled}
          disabled={disabled}
          onChange={(enabled) => change({ enabled })}
        />
        <IconButton
          icon="trash-outline"
          variant="danger"
          label={t('staff.remove', { name })}
          disabled={disabled}
          onPress={remove}
        />
      </Row>
    </Row>
  );
}

export function MemberCard({ member, business, isMe, isEditable }) {
  const { t } = useTranslation('businesses');
  const timeText = useShopTimeText(business);
  const { inviteEmail, enabled, role, expiresAt } = member;
  const isInvited = member.status === 'invited';
  const name = member.name || inviteEmail;
  return (
    <Card>
      <Row gap="md">
        <IconTile
          name={isInvited ? 'mail-outline' : 'person'}
          tone={enabled && !isInvited ? 'info' : 'neutral'}
          size={44}
        />
        <Stack gap="xxs" grow>
          <Row wrap gap="xs">
            <Text variant="strong" style={styles.name}>
              {name}
            </Text>
            {isMe && <Badge label={t('staff.you')} />}
            {!isEditable && <Badge tone="info" label={t(`roles.${role}`)} />}
            {isInvited && <Badge tone="warning" label={t('staff.invited')} />}
            {!enabled && <Badge tone="danger" label={t('staff.disabled')} />}
          </Row>
          {name !== inviteEmail && <Footnote>{inviteEmail}</Footnote>}
          {expiresAt && (
            <Footnote>
              {t('accounts:invitationExpires', { day: timeText(expiresAt, 'date') })}
            </Footnote>
          )}
        </Stack>
      </Row>
      {isEditable && <Controls member={member} name={name} myRole={business.role} isMe={isMe} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%', paddingRight: space.xs },
});
