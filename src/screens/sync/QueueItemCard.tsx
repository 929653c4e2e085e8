import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/cards/Card';
import { Chip } from '../../components/indicators/Chip';
import { ProgressBar } from '../../components/indicators/ProgressBar';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { Typography } from '../../components/text/Typography';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { getOperationDefinition } from '../../redux/operations/registry';
import { canRetry, getItemPhotos } from '../../redux/selectors/sync';
import { discardItem, retryItems } from '../../redux/thunks/queue';
import type { SyncQueueItem } from '../../types/queue';
import { formatDateTime } from '../../utils/dates';
import { useItemStatus } from './useItemStatus';

export interface QueueItemCardProps {
  item: SyncQueueItem;
}

function UploadProgress({ item }: QueueItemCardProps): JSX.Element {
  const { t } = useTranslation();
  const upload = useStoreSelector(state => state.connection.upload);
  const count = getItemPhotos(item).length;
  const sentCount = count - item.pendingPhotoIds.length;
  const fraction =
    upload?.itemId === item.operation.id ? upload.fraction : sentCount / count;
  const label = t('sync.item.photosSent', { sent: sentCount, count });
  return (
    <Stack gap="xs">
      <ProgressBar
        segments={[{ value: fraction, tone: 'success' }]}
        total={1}
        label={label}
      />
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
    </Stack>
  );
}

export function QueueItemCard({ item }: QueueItemCardProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { label, tone, explanation } = useItemStatus(item);
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useAction(() =>
    dispatch(retryItems(({ operation }) => operation.id === item.operation.id)),
  );
  const discard = useAction(() => dispatch(discardItem(item)));
  const hasPhotos = getItemPhotos(item).length > 0;
  const message = retry.errorMessage ?? explanation;

  return (
    <Card stripeTone={tone}>
      <Stack gap="sm">
        <Row gap="sm" align="flex-start">
          <Stack gap="xs" style={styles.texts}>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {item.subject}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {t(getOperationDefinition(item.operation).labelKey)} ·{' '}
              {formatDateTime(item.operation.updatedAt)}
            </Typography>
          </Stack>
          <IconButton
            icon={Trash2}
            label={t('sync.discard.label', { subject: item.subject })}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
        {hasPhotos && <UploadProgress item={item} />}
        {message && <Typography variant="paragraph">{message}</Typography>}
        <Row gap="sm" justify="space-between" wrap>
          <Chip label={label} tone={tone} />
          {canRetry(item) && (
            <Button
              size="compact"
              label={t('common.retry')}
              onPress={retry.run}
            />
          )}
        </Row>
      </Stack>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('sync.discard.title')}
        message={t(
          hasPhotos ? 'sync.discard.photosMessage' : 'sync.discard.message',
          { subject: item.subject },
        )}
        confirmLabel={t('sync.discard.confirm')}
        isDestructive
        error={discard.errorMessage}
        onConfirm={discard.run}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
