import { defaultPolicy, seesMap } from '@turnout/contract';
import type { Directory } from '../stores/directoryStore';
import { useStoreOf } from './useClient';

const none = {};

export const useOwnId = () => useStoreOf('session', s => s.user?.id ?? '');

export const useActiveOrgId = () => useStoreOf('session', s => s.activeOrgId);

export const useMembership = () =>
  useStoreOf('session', s =>
    s.memberships.find(m => m.orgId === s.activeOrgId),
  );

/** Part of the active organization's directory, which is undefined until its first page comes. */
export function useDirectory<Slice>(
  selector: (directory: Directory | undefined) => Slice,
): Slice {
  const orgId = useActiveOrgId();
  return useStoreOf('directory', s => selector(s.byOrg[orgId ?? '']));
}

export const useMembers = (): Directory['members'] =>
  useDirectory(d => d?.members ?? none);

export const useAgencies = (): Directory['agencies'] =>
  useDirectory(d => d?.agencies ?? none);

export const useDuties = (): Directory['duties'] =>
  useDirectory(d => d?.duties ?? none);

export const usePolicy = () =>
  useDirectory(d => d?.org.policy ?? defaultPolicy);

/** Whether the device holds a whole snapshot, so that an empty list is really empty. */
export const useOrgLoaded = () => useDirectory(d => !!d && !d.cursor.page);

export const useIsAdmin = () => useMembership()?.role === 'admin';

export function useSeesMap() {
  const role = useMembership()?.role;
  const policy = usePolicy();
  return role !== undefined && seesMap(role, policy);
}
