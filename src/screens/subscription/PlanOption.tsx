import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ban from 'lucide-react-native/icons/ban';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/icons/Icon';
import { Chip } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import type { Plan } from '../../types/subscription';
import { useTheme } from '../../themes/theme';
import { radii, spacing } from '../../themes/tokens';

export interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isCurrent: boolean;
  isTooSmall: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  isSelected,
  isCurrent,
  isTooSmall,
  onSelect,
}: PlanOptionProps): JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const textColor = isTooSmall ? 'textSecondary' : 'text';
  const unselectedIcon = isTooSmall ? Ban : Circle;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isTooSmall}
      onPress={onSelect}
      style={[
        styles.option,
        {
          backgroundColor: colors.card,
          borderColor: isSelected ? colors.accent : colors.cardBorder,
        },
      ]}
    >
      <Icon
        icon={isSelected ? CircleCheck : unselectedIcon}
        color={isSelected ? 'success' : 'outline'}
      />
      <Stack style={styles.texts}>
        <Row gap="sm" wrap>
          <Typography variant="bodyStrong" color={textColor}>
            {plan.name}
          </Typography>
          {isCurrent && <Chip label={t('subscription.plans.current')} />}
        </Row>
        <Typography variant="caption" color="textSecondary">
          {t(
            isTooSmall
              ? 'subscription.plans.tooSmall'
              : 'subscription.plans.seats',
            { limit: plan.seatLimit },
          )}
        </Typography>
      </Stack>
      <Stack>
        <Typography variant="heading" color={textColor} align="right">
          {t('subscription.plans.price', { price: plan.monthlyPriceUsd })}
        </Typography>
        <Typography variant="footnote" color="textSecondary" align="right">
          {t('subscription.plans.perMonth')}
        </Typography>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
