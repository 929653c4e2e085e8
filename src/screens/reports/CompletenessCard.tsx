import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useMemo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/icons/Icon';
import { Avatar } from '../../components/indicators/Avatar';
import { Notice } from '../../components/indicators/Notice';
import { ListRow } from '../../components/lists/ListRow';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { Typography } from '../../components/text/Typography';
import { listPayrollIssues, type PayrollIssue } from './payroll-issues';
import type { ReportSummary } from './report-figures';

export interface CompletenessCardProps {
  summary: ReportSummary;
}

const ISSUE_ICONS = {
  unconfirmed: ClockAlert,
  open: DoorOpen,
  unsynced: CloudOff,
};

export function CompletenessCard({
  summary,
}: CompletenessCardProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const issues = useMemo(() => listPayrollIssues(t, summary), [t, summary]);
  const [openIssue, setOpenIssue] = useState<PayrollIssue | null>(null);

  function openUnconfirmedHours(): void {
    setOpenIssue(null);
    navigation.navigate('UnconfirmedHours');
  }

  if (issues.length === 0) {
    return summary.hasMonthEnded ? (
      <Notice
        tone="success"
        title={t('reports.completeness.completeTitle')}
        message={t('reports.completeness.completeMessage')}
      />
    ) : (
      <Notice
        tone="neutral"
        title={t('reports.completeness.runningTitle')}
        message={t('reports.completeness.runningMessage')}
      />
    );
  }
  return (
    <Card stripeTone="warning">
      <Typography role="heading" aria-level={2} variant="bodyStrong">
        {t('reports.completeness.incompleteTitle')}
      </Typography>
      {issues.map(issue => (
        <ListRow
          key={issue.kind}
          leading={<Icon icon={ISSUE_ICONS[issue.kind]} color="warning" />}
          title={issue.title}
          onPress={() => setOpenIssue(issue)}
        />
      ))}
      {openIssue && (
        <BottomSheet
          isVisible
          title={openIssue.title}
          onClose={() => setOpenIssue(null)}
          footer={
            openIssue.kind === 'unconfirmed' && (
              <Button
                label={t('reports.completeness.reviewHours')}
                onPress={openUnconfirmedHours}
              />
            )
          }
        >
          <Typography variant="paragraph" color="textSecondary">
            {openIssue.hint}
          </Typography>
          {openIssue.members.map(({ id, name, detail }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={detail}
            />
          ))}
        </BottomSheet>
      )}
    </Card>
  );
}
