import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { SPACING } from '../theme/theme';

interface RefreshableListProps<Item>
  extends PropsWithChildren, Pick<FlashListProps<Item>, 'data' | 'renderItem'> {
  emptyState: ReactNode;
  onRefresh(): Promise<unknown>;
}

/** A virtualised list with pull to refresh. `children` are its header, which scrolls with it. */
export function RefreshableList<Item extends { id: string }>({
  emptyState,
  onRefresh,
  children,
  ...listProps
}: RefreshableListProps<Item>): ReactNode {
  const refresh = useAsyncAction(onRefresh);
  return (
    <FlashList
      {...listProps}
      keyExtractor={item => item.id}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={<>{emptyState}</>}
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
