import { BODY_STATUSES, type BodyStatus, isBlank, type ReviewedBody } from '@reliefmark/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BODY_STATUS_ICONS, getBodyStatusColors } from '../../components/body/BodyHeading';
import { CountsStrip } from '../../components/CountsStrip';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryStatus';
import { RefreshableList } from '../../components/RefreshableList';
import { Screen } from '../../components/Screen';
import { HeaderPillButton } from '../../components/ScreenHeader';
import { SearchField } from '../../components/TextField';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { getCountryName } from '../../services/accounts/countries';
import { createTextFilter } from '../../services/accounts/textFilter';
import { useTheme } from '../../theme/theme';
import { BodyListItem } from './BodyListItem';
import { useBodies } from './useBodies';

function getSearchText(body: ReviewedBody, locale: string): string {
  const { name, region, country, contactEmail, allowedDomains } = body;
  return [name, region, getCountryName(country, locale), contactEmail, ...allowedDomains].join(
    '\n',
  );
}

/** Pending requests are a queue, oldest first. The other statuses keep the order of `bodies`. */
function selectByStatus(bodies: ReviewedBody[], status: BodyStatus): ReviewedBody[] {
  const selection = bodies.filter(body => body.status === status);
  return status === 'pending'
    ? selection.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    : selection;
}

export function ReviewScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const { showToast } = useFeedback();
  const query = useBodies();
  const [selectedStatus, setSelectedStatus] = useState<BodyStatus>('pending');
  const [searchText, setSearchText] = useState('');
  const filterBodies = useMemo(
    () => createTextFilter(query.data ?? [], body => getSearchText(body, i18n.language)),
    [i18n.language, query.data],
  );
  const matches = filterBodies(searchText);

  async function refreshBodies(): Promise<void> {
    if ((await query.refetch()).isSuccess) showToast(t('review.refreshed'));
  }

  function renderEmptyState(): ReactNode {
    if (!query.data) return <QueryPlaceholder query={query} errorTitle={t('review.loadFailed')} />;
    const variant = isBlank(searchText) ? selectedStatus : 'search';
    return (
      <EmptyState
        icon={variant === 'search' ? SearchX : BODY_STATUS_ICONS[variant]}
        title={t(`review.empty.${variant}.title`)}
        hint={t(`review.empty.${variant}.hint`)}
      />
    );
  }

  return (
    <Screen
      title={t('tabs.Review')}
      subtitle={t('review.subtitle')}
      isScrollable={false}
      actions={
        <HeaderPillButton
          icon={RefreshCw}
          label=""
          aria-label={t('review.refresh')}
          onPress={refreshBodies}
        />
      }
    >
      <RefreshableList
        data={selectByStatus(matches, selectedStatus)}
        renderItem={({ item }) => <BodyListItem body={item} />}
        emptyState={renderEmptyState()}
        onRefresh={query.refetch}
      >
        <StaleDataBanner query={query} />
        {query.data && (
          <>
            <CountsStrip
              tiles={BODY_STATUSES.map(status => ({
                label: t(`review.filter.${status}`),
                value: formatNumber(matches.filter(body => body.status === status).length),
                color: getBodyStatusColors(colors, status).fill,
                isSelected: status === selectedStatus,
                onPress: () => setSelectedStatus(status),
              }))}
            />
            <SearchField
              label={t('review.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </>
        )}
      </RefreshableList>
    </Screen>
  );
}
