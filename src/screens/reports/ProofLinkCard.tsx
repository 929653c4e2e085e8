import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/cards/Card';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/text/Typography';
import { useRow } from '../../hooks/useRow';
import { formatShortDate } from '../../utils/dates';
import { formatPeriod } from './proof-form';
import type { ProofLink } from './useProofLinks';

export interface ProofLinkCardProps {
  link: ProofLink;
  /** Omitted when the link's URL is no longer known. */
  onShare?: () => void;
  onRevoke: () => void;
}

export function ProofLinkCard({
  link,
  onShare,
  onRevoke,
}: ProofLinkCardProps): JSX.Element {
  const { t } = useTranslation();
  const site = useRow('sites', link.siteId);
  const creator = useRow('members', link.creatorId);

  const actions = (
    <Row>
      {onShare && (
        <IconButton
          icon={Share2}
          label={t('reports.proof.shareAgain')}
          onPress={onShare}
        />
      )}
      <IconButton
        icon={Trash2}
        label={t('reports.proof.revokeLabel', { site: site?.name })}
        onPress={onRevoke}
      />
    </Row>
  );
  return (
    <Card stripeTone="success" trailing={actions}>
      <Typography variant="bodyStrong" numberOfLines={2}>
        {site?.name}
      </Typography>
      <Typography variant="paragraph">{formatPeriod(t, link)}</Typography>
      <Typography variant="caption" color="textSecondary">
        {t('reports.proof.linkDetails', {
          name: creator?.name,
          date: formatShortDate(link.expiresAt, site?.timeZone),
        })}
      </Typography>
    </Card>
  );
}
