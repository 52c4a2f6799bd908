import type { PropsWithChildren, ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { SPACING } from '../theme/theme';

interface RefreshableListProps<Item>
  extends
    PropsWithChildren,
    Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'ListFooterComponent'> {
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
    <FlatList
      {...listProps}
      keyExtractor={item => item.id}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  emptyState: { flexGrow: 1 },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
