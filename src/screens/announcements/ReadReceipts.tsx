import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/indicators/Avatar';
import { Notice } from '../../components/indicators/Notice';
import { ProgressBar } from '../../components/indicators/ProgressBar';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { SkeletonList } from '../../components/states/SkeletonList';
import { Typography } from '../../components/text/Typography';
import { QueryNotice } from '../../containers/QueryNotice';
import { useStoreSelector } from '../../hooks/store';
import type { ServerQuery } from '../../hooks/useServerQuery';
import { selectTable } from '../../redux/selectors/tables';
import type { Schemas } from '../../types/rows';

type Group = keyof Schemas['ReadReceipts'];

export interface ReadReceiptsProps {
  query: ServerQuery<Schemas['ReadReceipts']>;
}

export function ReadReceipts({ query }: ReadReceiptsProps): JSX.Element {
  const { t } = useTranslation();
  const membersById = useStoreSelector(state => selectTable(state, 'members'));
  const [group, setGroup] = useState<Group>('unreadBy');

  if (!query.data) {
    return query.errorMessage ? (
      <QueryNotice
        query={query}
        offlineMessage={t('announcements.receipts.offline')}
      />
    ) : (
      <SkeletonList rowCount={2} />
    );
  }

  const { readBy, unreadBy } = query.data;
  const total = readBy.length + unreadBy.length;
  if (total === 0) {
    return (
      <Notice
        tone="neutral"
        message={t('announcements.receipts.noRecipients')}
      />
    );
  }
  const countLabel = t('announcements.receipts.count', {
    read: readBy.length,
    total,
  });
  const members = query.data[group].flatMap(id => membersById[id] ?? []);

  return (
    <Stack gap="md">
      <SectionHeader title={countLabel} />
      <ProgressBar
        label={countLabel}
        total={total}
        segments={[{ value: readBy.length, tone: 'success' }]}
      />
      <SegmentedControl<Group>
        value={group}
        onChange={setGroup}
        options={[
          {
            value: 'unreadBy',
            label: t('announcements.receipts.unreadBy', {
              total: unreadBy.length,
            }),
          },
          {
            value: 'readBy',
            label: t('announcements.receipts.readBy', { total: readBy.length }),
          },
        ]}
      />
      {members.length === 0 && (
        <Typography variant="paragraph" color="textSecondary" align="center">
          {t(`announcements.receipts.empty.${group}`)}
        </Typography>
      )}
      <View>
        {members.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} size="small" />}
            title={name}
          />
        ))}
      </View>
    </Stack>
  );
}
