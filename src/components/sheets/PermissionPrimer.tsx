import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';
import { Button } from '../buttons/Button';
import { Icon } from '../icons/Icon';
import { Stack } from '../layout/Stack';
import { Typography } from '../text/Typography';
import { ModalLayer } from './ModalLayer';

export interface PermissionPrimerProps {
  isVisible: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
  onContinue: () => void;
  onClose: () => void;
}

export function PermissionPrimer({
  isVisible,
  icon,
  title,
  message,
  onContinue,
  onClose,
}: PermissionPrimerProps): JSX.Element | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!isVisible) {
    return null;
  }
  return (
    <ModalLayer label={title} placement="bottom" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <View
          style={[styles.iconDisc, { backgroundColor: colors.successTint }]}
        >
          <Icon icon={icon} size={32} color="success" />
        </View>
        <Stack gap="sm">
          <Typography role="heading" variant="title" align="center">
            {title}
          </Typography>
          <Typography variant="paragraph" color="textSecondary" align="center">
            {message}
          </Typography>
        </Stack>
        <Stack gap="sm">
          <Button label={t('common.continue')} onPress={onContinue} />
          <Button label={t('common.notNow')} variant="text" onPress={onClose} />
        </Stack>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingTop: spacing.xxxl,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.lg,
  },
  iconDisc: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
