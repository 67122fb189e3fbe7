import { Role, type Member } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/useClient';
import { useOwnId } from '../../hooks/useOrg';
import { nameOf } from '../../stores/views/names';
import {
  Button,
  ChoiceRow,
  Row,
  Section,
  showError,
  useConfirm,
} from '../common';
import { useIsOnDuty } from '../comms/usePeople';
import { AgencySelect } from '../settings/AgencySelect';

/** What an admin can change about one person. */
export function MemberControls({
  member,
  onRemoved,
}: {
  member: Member;
  onRemoved(): void;
}) {
  const { t } = useTranslation();
  const { api } = useClient();
  const confirm = useConfirm();
  const isSelf = useOwnId() === member.userId;
  const onDuty = useIsOnDuty(member.userId);
  const params = { userId: member.userId };
  const name = nameOf(member);

  const changeRole = (role: Role) =>
    confirm({
      icon: 'badge',
      title: t(`admin.member.roleTitle.${role}`, { name }),
      body: t(isSelf ? 'admin.member.ownRole' : `admin.roles.${role}`),
      confirmLabel: t('admin.member.roleConfirm'),
      action: () => api.updateMember({ params, body: { role } }),
    });

  const endDuty = () =>
    confirm({
      icon: 'location-off',
      tone: 'warning',
      title: t('admin.member.endDutyTitle', { name }),
      body: t('admin.member.endDutyBody'),
      confirmLabel: t('admin.member.endDuty'),
      action: () => api.endMemberDuty({ params }),
    });

  const remove = () =>
    confirm({
      icon: 'person-remove',
      tone: 'danger',
      title: t('admin.member.removeTitle', { name }),
      body: t('admin.member.removeBody'),
      confirmLabel: t('common.remove'),
      action: () => api.removeMember({ params }).then(onRemoved),
    });

  return (
    <>
      <Section>
        <Row
          icon={onDuty ? 'location-on' : 'location-off'}
          tone={onDuty ? 'success' : 'neutral'}
          title={t(onDuty ? 'admin.members.onDuty' : 'admin.members.offDuty')}
          right={
            onDuty &&
            !isSelf && (
              <Button
                compact
                variant="tinted"
                label={t('admin.member.endDuty')}
                onPress={endDuty}
              />
            )
          }
        />
        <AgencySelect
          value={member.agencyId}
          onChange={agencyId =>
            api.updateMember({ params, body: { agencyId } }).catch(showError)
          }
        />
      </Section>
      <Section title={t('admin.role')}>
        {Role.options.map(role => (
          <ChoiceRow
            key={role}
            title={t(`common.role.${role}`)}
            subtitle={t(`admin.roles.${role}`)}
            selected={role === member.role}
            onPress={() => role !== member.role && changeRole(role)}
          />
        ))}
      </Section>
      {!isSelf && (
        <Button
          variant="outlined"
          tone="danger"
          icon="person-remove"
          label={t('admin.member.remove')}
          onPress={remove}
        />
      )}
    </>
  );
}
