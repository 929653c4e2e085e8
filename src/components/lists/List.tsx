import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useContext, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { ScreenInsetsContext } from '../layout/ScreenInsetsContext';
import { ListCell } from './ListCell';
import { ThemedRefreshControl } from './ThemedRefreshControl';

export interface ListProps<TItem> extends Omit<
  FlashListProps<TItem>,
  'refreshing' | 'refreshControl'
> {
  isRefreshing?: boolean;
}

const DISABLED_POSITION_TRACKING = { disabled: true };

function ItemGap(): JSX.Element {
  return <View style={styles.gap} />;
}

export function List<TItem>({
  onRefresh,
  isRefreshing = false,
  contentContainerStyle,
  ...listProps
}: ListProps<TItem>): JSX.Element {
  const { gutter, scrollEndPadding } = useContext(ScreenInsetsContext);
  return (
    // The negative margin cancels the Screen's gutter, so the scroll area reaches both edges.
    <View style={[styles.container, { marginHorizontal: -gutter }]}>
      <FlashList
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={ItemGap}
        ListHeaderComponentStyle={styles.header}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={DISABLED_POSITION_TRACKING}
        {...listProps}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: scrollEndPadding },
          contentContainerStyle,
        ]}
        refreshControl={
          onRefresh ? (
            <ThemedRefreshControl
              refreshing={isRefreshing}
              onRefresh={onRefresh}
            />
          ) : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  header: { paddingBottom: spacing.sm },
  gap: { height: spacing.sm },
});
