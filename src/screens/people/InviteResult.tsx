import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Illustration } from '../../components/illustrations/Illustration';
import { Notice } from '../../components/indicators/Notice';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { StackScreen } from '../../containers/StackScreen';
import { spacing } from '../../themes/tokens';
import type { Schemas } from '../../types/rows';
import { InviteCodeCard } from './InviteCodeCard';

export interface InviteResultProps {
  result: Schemas['CreatedInvites'];
}

export function InviteResult({ result }: InviteResultProps): JSX.Element {
  const { invites, skippedEmails } = result;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = invites.length;

  return (
    <StackScreen
      title={t('people.invite.title')}
      isScrollable
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <Stack gap="sm" style={styles.summary}>
        <Illustration name="mail" isCompact />
        <Typography variant="title" role="heading" align="center">
          {count > 0
            ? t('people.issued.heading', { count })
            : t('people.issued.nobodyNew')}
        </Typography>
        {count > 0 && (
          <Typography variant="paragraph" color="textSecondary" align="center">
            {t('people.issued.message', { count })}
          </Typography>
        )}
      </Stack>
      <Stack gap="sm">
        {skippedEmails.length > 0 && (
          <Notice
            tone="warning"
            title={t('people.issued.skipped')}
            message={skippedEmails.join(', ')}
          />
        )}
        {invites.map(invite => (
          <InviteCodeCard key={invite.email} invite={invite} />
        ))}
      </Stack>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.xl },
});
