import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/cards/Card';
import { ProgressBar } from '../../components/indicators/ProgressBar';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { Typography } from '../../components/text/Typography';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useNow } from '../../hooks/useNow';
import { setupListHidden } from '../../redux/reducers/notices';
import { selectCompany, selectHasRole } from '../../redux/selectors/identity';
import { selectIsCacheLoaded } from '../../redux/selectors/sync';
import { spacing } from '../../themes/tokens';
import { DAY_MS } from '../../utils/dates';
import { useSetupProgress, type SetupStep } from './useSetupProgress';

/** The cache holds only a few days of tasks, so an older company could appear to have none. */
const MAX_COMPANY_AGE_MS = 30 * DAY_MS;

interface StepDefinition {
  name: SetupStep;
  icon: LucideIcon;
  open: () => void;
}

function SetupSteps(): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const isDoneByStep = useSetupProgress();
  const steps: StepDefinition[] = [
    {
      name: 'site',
      icon: Building2,
      open: () => navigation.navigate('SiteEditor', {}),
    },
    {
      name: 'invite',
      icon: UserPlus,
      open: () => navigation.navigate('Invite'),
    },
    {
      name: 'task',
      icon: ListChecks,
      open: () => navigation.navigate('TaskEditor', {}),
    },
  ];
  const doneCount = steps.filter(({ name }) => isDoneByStep[name]).length;
  const isComplete = doneCount === steps.length;
  const progressLabel = t('subscription.setup.progress', {
    done: doneCount,
    total: steps.length,
  });

  useEffect(() => {
    if (isComplete) {
      dispatch(setupListHidden());
    }
  }, [isComplete, dispatch]);

  if (isComplete) {
    return null;
  }
  return (
    <Card>
      <Row gap="sm" align="flex-start" style={styles.header}>
        <Stack style={styles.texts}>
          <Typography role="heading" aria-level={2} variant="heading">
            {t('subscription.setup.title')}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {progressLabel}
          </Typography>
        </Stack>
        <IconButton
          icon={X}
          label={t('subscription.setup.hide')}
          onPress={() => dispatch(setupListHidden())}
          style={styles.hide}
        />
      </Row>
      <ProgressBar
        label={progressLabel}
        total={steps.length}
        segments={[{ value: doneCount, tone: 'success' }]}
      />
      <Stack style={styles.steps}>
        {steps.map(({ name, icon, open }) =>
          isDoneByStep[name] ? (
            <ListRow
              key={name}
              icon={CircleCheck}
              tone="success"
              title={t(`subscription.setup.done.${name}`)}
            />
          ) : (
            <ListRow
              key={name}
              icon={icon}
              title={t(`subscription.setup.steps.${name}`)}
              subtitle={t(`subscription.setup.hints.${name}`)}
              onPress={open}
            />
          ),
        )}
      </Stack>
    </Card>
  );
}

/** Leads the Owner of a new company through its first steps. */
export function SetupList(): JSX.Element | null {
  const { createdAt } = useStoreSelector(selectCompany);
  const isNewCompany = useNow() - Date.parse(createdAt) < MAX_COMPANY_AGE_MS;
  const isReadOnly = useIsReadOnly();
  const isAvailable = useStoreSelector(
    state =>
      selectHasRole(state, 'owner') &&
      selectIsCacheLoaded(state) &&
      !state.notices.isSetupListHidden,
  );
  return isAvailable && isNewCompany && !isReadOnly ? <SetupSteps /> : null;
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  texts: { flex: 1 },
  hide: { marginTop: -spacing.sm, marginRight: -spacing.md },
  steps: { paddingTop: spacing.xs },
});
