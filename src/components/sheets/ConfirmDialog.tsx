import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../themes/tokens';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../indicators/ErrorNotice';
import { Stack } from '../layout/Stack';
import { Typography } from '../text/Typography';
import { ModalLayer } from './ModalLayer';

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The failure of the confirmed action. A toast would be behind the dialog. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): JSX.Element | null {
  const { t } = useTranslation();
  if (!isVisible) {
    return null;
  }

  function cancelUnlessLoading(): void {
    if (!isLoading) {
      onCancel();
    }
  }

  return (
    <ModalLayer label={title} placement="center" onClose={cancelUnlessLoading}>
      <ScrollView contentContainerStyle={styles.content}>
        <Stack gap="sm">
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          <Typography variant="paragraph" color="textSecondary">
            {message}
          </Typography>
        </Stack>
        <ErrorNotice message={error} />
        <Stack gap="sm">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            disabled={isLoading}
            onPress={onCancel}
          />
        </Stack>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.xxl },
});
