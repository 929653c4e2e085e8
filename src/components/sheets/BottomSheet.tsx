import type { JSX, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/tokens';
import { ModalLayer } from './ModalLayer';
import { SheetHeader } from './SheetHeader';

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Turn this off when `children` has its own scroll view. */
  isScrollable?: boolean;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
}: BottomSheetProps): JSX.Element | null {
  if (!isVisible) {
    return null;
  }
  return (
    <ModalLayer label={title} placement="bottom" onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    paddingTop: spacing.xs,
  },
});
