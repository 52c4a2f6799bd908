import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { describeFilter } from '../../services/eventQuery/describeFilter';
import { EMPTY_FILTER } from '../../services/eventQuery/eventFilter';
import { createThemedStyles, RADIUS, SIZE, SPACING, useTheme } from '../../theme/theme';
import type { EventListState } from './useEventList';

/** The number of matches, and a removable tag for each criterion. Tags wrap, so none is hidden. */
export function ActiveFilters({ list }: { list: EventListState }): ReactNode {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const tagColor = useTheme().colors.primarySoft.label;
  const { events, filter, search, totalCount } = list;
  const criteria = describeFilter(filter, t, i18n.language);
  if (criteria.length === 0) return null;
  const tags = criteria.filter(({ name }) => name !== 'searchText');

  return (
    <View style={styles.container}>
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(({ name, label }) => (
            <Touchable
              key={name}
              aria-label={t('eventList.filter.remove', { label })}
              onPress={() => filter.updateFilter({ [name]: EMPTY_FILTER[name] })}
              style={styles.target}
            >
              <View style={styles.tag}>
                <AppText variant="secondary" weight="medium" color={tagColor} style={styles.label}>
                  {label}
                </AppText>
                <Icon glyph={X} color={tagColor} size={16} />
              </View>
            </Touchable>
          ))}
          {criteria.length > 1 && (
            <TextButton label={t('eventList.filter.clearAll')} onPress={filter.replaceFilter} />
          )}
        </View>
      )}
      <AppText role="status" aria-live="polite" variant="secondary" tone="secondary">
        {t('eventList.resultCount', { matchCount: events.length, count: totalCount })}
        {search.corrections.length > 0 &&
          ` · ${t('eventList.corrected', { words: search.corrections.join(', ') })}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.sm },
  // The touch targets are taller than the tags that they draw.
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  target: {
    minHeight: SIZE.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.primarySoft.fill,
  },
  label: { flexShrink: 1 },
}));
