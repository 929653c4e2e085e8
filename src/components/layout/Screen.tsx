import { useMemo, type JSX, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../themes/theme';
import { spacing, type SpacingName } from '../../themes/tokens';
import { ThemedRefreshControl } from '../lists/ThemedRefreshControl';
import { ScreenInsetsContext, TAB_BAR_CLEARANCE } from './ScreenInsetsContext';

export interface ScreenProps {
  children: ReactNode;
  /** Pinned above the content, without a gutter. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Leave this off when the content is a List. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  gutter?: SpacingName | 'none';
  /** Applies to a scrollable screen; a List has its own. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = false,
  hasTabBar = false,
  gutter = 'lg',
  onRefresh,
  isRefreshing = false,
}: ScreenProps): JSX.Element {
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const gutterWidth = gutter === 'none' ? 0 : spacing[gutter];
  const bottomPadding = hasTabBar ? TAB_BAR_CLEARANCE : spacing.lg;
  const scrollEndPadding = footer ? spacing.lg : bottomPadding;
  const screenInsets = useMemo(
    () => ({ gutter: gutterWidth, scrollEndPadding }),
    [gutterWidth, scrollEndPadding],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: safeArea.top,
            paddingLeft: safeArea.left,
            paddingRight: safeArea.right,
          },
          !hasTabBar && { paddingBottom: safeArea.bottom },
        ]}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            style={styles.fill}
            contentContainerStyle={[
              styles.scrollContent,
              {
                paddingHorizontal: gutterWidth,
                paddingBottom: scrollEndPadding,
              },
            ]}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && (
                <ThemedRefreshControl
                  refreshing={isRefreshing}
                  onRefresh={onRefresh}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, { paddingHorizontal: gutterWidth }]}>
            <ScreenInsetsContext value={screenInsets}>
              {children}
            </ScreenInsetsContext>
          </View>
        )}
        {footer ? (
          <View
            style={[
              styles.footer,
              {
                paddingHorizontal: Math.max(gutterWidth, spacing.lg),
                paddingBottom: bottomPadding,
              },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
