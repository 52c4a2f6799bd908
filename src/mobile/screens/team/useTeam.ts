import { isActiveAdmin, type Member } from '@reliefmark/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { getMemberStatus } from '../../services/accounts/team';
import { createTextFilter } from '../../services/accounts/textFilter';

const MEMBER_FILTERS = ['active', 'invited', 'deactivated', 'admins'] as const;

export type MemberFilter = (typeof MEMBER_FILTERS)[number];

interface Team {
  members: Member[];
  /** The members that pass the search and the filter, sorted by name. */
  visibleMembers: Member[];
  /** Counts among the members that pass the search. */
  filterCounts: { filter: MemberFilter; count: number }[];
  /** The state of the download. The members come from the device database. */
  download: UseQueryResult;
}

function applyFilter(members: Member[], filter: MemberFilter): Member[] {
  return members.filter(member =>
    filter === 'admins' ? isActiveAdmin(member) : getMemberStatus(member) === filter,
  );
}

export function useTeam(searchText: string, selectedFilter: MemberFilter | null): Team {
  const { membership, reloadMembers } = useWorkspace();
  const members = useFocusedStore(membership, state => state.members);
  const download = useServerQuery(['members'], () => reloadMembers().then(() => null));
  const deferredSearchText = useDeferredValue(searchText);
  const searchMembers = useMemo(
    () => createTextFilter(members, ({ displayName, email = '' }) => `${displayName}\n${email}`),
    [members],
  );
  const selection = useMemo(() => {
    const matches = searchMembers(deferredSearchText);
    return {
      visibleMembers: selectedFilter ? applyFilter(matches, selectedFilter) : matches,
      filterCounts: MEMBER_FILTERS.map(filter => ({
        filter,
        count: applyFilter(matches, filter).length,
      })),
    };
  }, [deferredSearchText, searchMembers, selectedFilter]);
  return { members, download, ...selection };
}
