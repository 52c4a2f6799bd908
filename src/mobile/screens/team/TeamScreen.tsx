import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { CountsStrip } from '../../components/CountsStrip';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryStatus';
import { RefreshableList } from '../../components/RefreshableList';
import { Screen } from '../../components/Screen';
import { HeaderPillButton, MAX_BAR_TEXT_SCALE } from '../../components/ScreenHeader';
import { SyncBadge } from '../../components/SyncBadge';
import { SearchField } from '../../components/TextField';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useAccount } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import { isLastActiveAdmin } from '../../services/accounts/team';
import { useTheme } from '../../theme/theme';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { type MemberFilter, useTeam } from './useTeam';

/** At a text scale of 1. In a narrower header the Invite label would break the title. */
const MIN_WIDTH_FOR_INVITE_LABEL = 300;

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  const hasInviteLabel =
    useWindowDimensions().width >=
    MIN_WIDTH_FOR_INVITE_LABEL * Math.min(textScale, MAX_BAR_TEXT_SCALE);
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const { body, needsSignIn } = useAccount();
  const isOnline = useFocusedStore(useWorkspace().sync.status, status => status.isOnline);
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<MemberFilter | null>(null);
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const { members, visibleMembers, filterCounts, download } = useTeam(searchText, selectedFilter);
  const selectedMember = members.find(({ id }) => id === selectedMemberId);
  const filterColors = {
    active: colors.status.closed,
    invited: colors.status.in_response,
    deactivated: colors.status.open,
    admins: colors.primary,
  };

  const selectMember = useCallback((memberId: string) => {
    Keyboard.dismiss();
    setSelectedMemberId(memberId);
  }, []);

  function clearFilters(): void {
    setSearchText('');
    setSelectedFilter(null);
  }

  const openInvitation = (): void => navigation.navigate('Invitation');

  const firstInvitationPrompt =
    members.length === 1 && visibleMembers.length === 1 ? (
      <EmptyState
        icon={UserRoundPlus}
        title={t('team.firstInvitation.title')}
        hint={t('team.firstInvitation.hint')}
      >
        <Button label={t('team.invitation.title')} onPress={openInvitation} />
      </EmptyState>
    ) : null;

  const emptyState =
    members.length === 0 ? (
      <QueryPlaceholder query={download} errorTitle={t('team.loadFailed')} />
    ) : (
      <EmptyState icon={SearchX} title={t('team.noMatch.title')} hint={t('team.noMatch.hint')}>
        <Button variant="outline" label={t('team.noMatch.showAll')} onPress={clearFilters} />
      </EmptyState>
    );

  return (
    <Screen
      title={t('tabs.Team')}
      subtitle={body?.name}
      isScrollable={false}
      actions={
        <>
          <HeaderPillButton
            icon={UserRoundPlus}
            label={hasInviteLabel ? t('team.invite') : ''}
            aria-label={t('team.invite')}
            onPress={openInvitation}
          />
          <SyncBadge placement="header" />
        </>
      }
    >
      <RefreshableList
        data={visibleMembers}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === visibleMembers.length - 1}>
            <MemberRow member={item} onSelect={selectMember} />
          </CardSegment>
        )}
        emptyState={emptyState}
        ListFooterComponent={firstInvitationPrompt}
        onRefresh={download.refetch}
      >
        {isOnline || needsSignIn || members.length === 0 ? (
          <StaleDataBanner query={download} hasData={members.length > 0} />
        ) : (
          <Banner
            tone="warning"
            icon={CloudOff}
            title={t('team.offline.title')}
            message={t('team.offline.message')}
          />
        )}
        {members.length > 0 && (
          <>
            <CountsStrip
              tiles={filterCounts.map(({ filter, count }) => ({
                label: t(`team.filter.${filter}`),
                value: formatNumber(count),
                color: filterColors[filter].fill,
                isSelected: filter === selectedFilter,
                onPress: () => setSelectedFilter(filter === selectedFilter ? null : filter),
              }))}
            />
            <SearchField label={t('team.search')} value={searchText} onChangeText={setSearchText} />
          </>
        )}
      </RefreshableList>
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          isLastAdmin={isLastActiveAdmin(selectedMember, members)}
          onClose={() => setSelectedMemberId(null)}
        />
      )}
    </Screen>
  );
}
