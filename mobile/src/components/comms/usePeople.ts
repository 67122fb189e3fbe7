import type { ConversationInfo, Member } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useAgencies, useDirectory, useOwnId } from '../../hooks/useOrg';
import { titleOf } from '../../stores/views/names';
import { joinDetails } from '../../utils/joinDetails';

export const useMember = (userId: string | undefined) =>
  useDirectory(directory => directory?.members[userId ?? '']);

export const useIsOnDuty = (userId: string | undefined) =>
  useDirectory(directory => directory?.duties[userId ?? '']?.onDuty ?? false);

export const useAgencyOf = (member: Member | undefined) =>
  useAgencies()[member?.agencyId ?? ''];

/** "E-12 · Fire · On duty". */
export function usePersonFacts(member: Member | undefined) {
  const { t } = useTranslation();
  const agency = useAgencyOf(member);
  const onDuty = useIsOnDuty(member?.userId);
  return joinDetails(
    member?.callsign,
    agency?.name,
    onDuty && t('comms.group.onDuty'),
  );
}

/** The other person of a direct conversation. */
export function usePeer({ type, memberIds }: ConversationInfo) {
  const ownId = useOwnId();
  return useMember(
    type === 'direct' ? memberIds.find(id => id !== ownId) : undefined,
  );
}

export function useTitle(conversation: ConversationInfo) {
  const ownId = useOwnId();
  return useDirectory(directory => titleOf(conversation, directory, ownId));
}
