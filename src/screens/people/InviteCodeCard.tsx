import Share2 from 'lucide-react-native/icons/share-2';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/cards/Card';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Typography } from '../../components/text/Typography';
import { useServices } from '../../hooks/contexts';
import { useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { selectCompany } from '../../redux/selectors/identity';
import type { Schemas } from '../../types/rows';

export interface InviteCodeCardProps {
  invite: Schemas['IssuedInvite'];
}

export function InviteCodeCard({ invite }: InviteCodeCardProps): JSX.Element {
  const { email, code, url } = invite;
  const { t } = useTranslation();
  const { share } = useServices();
  const company = useStoreSelector(selectCompany).name;
  const shareCode = useAction(() =>
    share.shareText(t('people.issued.shareText', { company, code, url })),
  );

  const shareButton = (
    <IconButton
      icon={Share2}
      variant="accent"
      label={t('people.issued.share', { email })}
      onPress={() => shareCode.run()}
    />
  );
  return (
    <Card stripeTone="success" trailing={shareButton}>
      <Typography variant="caption" color="textSecondary">
        {email}
      </Typography>
      <Typography variant="title" selectable style={styles.code}>
        {code}
      </Typography>
      <ErrorNotice message={shareCode.errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
