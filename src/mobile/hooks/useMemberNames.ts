import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from './useSession';
import { useWorkspace } from './useWorkspace';

/** Returns a function from a user id to a display name. It works offline. */
export function useMemberNames(): (userId: string) => string {
  const { t } = useTranslation();
  const { id, displayName } = useAccount().user;
  const members = useStore(useWorkspace().membership, state => state.members);
  return useMemo(() => {
    const nameById = new Map(members.map(member => [member.id, member.displayName])).set(
      id,
      displayName,
    );
    return userId => nameById.get(userId) ?? t('common.colleague');
  }, [displayName, id, members, t]);
}
