import { Invite, limits, routes } from '@turnout/contract';
import { addHours } from 'date-fns';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useClient } from '../../hooks/useClient';
import { useConversationList } from '../../hooks/useConversations';
import { useSubmit } from '../../hooks/useSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { typedNumber } from '../../utils/typedNumber';
import {
  Banner,
  Button,
  ChoiceRow,
  ErrorBanner,
  FormField,
  Section,
  SectionBody,
  SelectRow,
} from '../common';

const lifetimesInHours = [1, 12, 24, 7 * 24, 30 * 24];

const InviteDraft = Invite.pick({ role: true, conversationId: true }).extend({
  hours: z.number(),
  maxUses: typedNumber(routes.createInvite.body.shape.maxUses.unwrap()),
});

interface InviteFormProps {
  /** The group whose screen led here. People from outside are usually brought into one as guests. */
  groupId?: string;
  onCreated(invite: Invite): void;
}

export function InviteForm({ groupId, onCreated }: InviteFormProps) {
  const { t } = useTranslation();
  const { api, clock } = useClient();
  const groups = useConversationList().filter(({ type }) => type === 'group');
  const form = useZodForm(InviteDraft, {
    role: groupId ? 'guest' : 'member',
    conversationId: groupId ?? null,
    hours: 24,
    maxUses: '10',
  });
  const draft = useWatch({ control: form.control });
  const { submit, busy, error } = useSubmit(
    form,
    async ({ hours, ...terms }) => {
      const expiresAt = addHours(clock.now(), hours).toISOString();
      onCreated(await api.createInvite({ body: { ...terms, expiresAt } }));
    },
  );

  return (
    <Section title={t('admin.invites.new')}>
      {Invite.shape.role.options.map(role => (
        <ChoiceRow
          key={role}
          icon={role === 'guest' ? 'person-outline' : 'badge'}
          title={t(`common.role.${role}`)}
          subtitle={t(`admin.roles.${role}`)}
          selected={draft.role === role}
          onPress={() => form.setValue('role', role)}
        />
      ))}
      <SelectRow
        icon="forum"
        title={t('admin.invites.group')}
        value={draft.conversationId}
        options={[
          { value: null, title: t('admin.invites.noGroup') },
          ...groups.map(({ id, title }) => ({ value: id, title: title ?? '' })),
        ]}
        onChange={id => form.setValue('conversationId', id)}
      />
      <SelectRow
        icon="schedule"
        title={t('admin.invites.expiry')}
        value={draft.hours}
        options={lifetimesInHours.map(hours => ({
          value: hours,
          title:
            hours < 24
              ? t('admin.invites.hours', { count: hours })
              : t('admin.invites.days', { count: hours / 24 }),
        }))}
        onChange={hours => form.setValue('hours', hours)}
      />
      <SectionBody>
        <FormField
          control={form.control}
          name="maxUses"
          label={t('admin.invites.uses')}
          hint={t('admin.invites.usesHint', { max: limits.inviteUses })}
          inputMode="numeric"
          onSubmitEditing={submit}
        />
        {draft.role === 'guest' && !draft.conversationId && (
          <Banner title={t('admin.invites.guestAlone')} />
        )}
        <ErrorBanner error={error} />
        <Button
          icon="qr-code-2"
          label={t('admin.invites.create')}
          busy={busy}
          onPress={submit}
        />
      </SectionBody>
    </Section>
  );
}
