import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { SkeletonList } from '../../components/states/SkeletonList';
import { Typography } from '../../components/text/Typography';
import { CacheGate } from '../../containers/CacheGate';
import { QueryNotice } from '../../containers/QueryNotice';
import { StackScreen } from '../../containers/StackScreen';
import { useServices } from '../../hooks/contexts';
import { useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { selectCompany } from '../../redux/selectors/identity';
import { selectIsOffline } from '../../redux/selectors/sync';
import type { RouteProps } from '../../types/routes/routes';
import { getLocalDate } from '../../utils/wall-clock';
import { useSiteOptions } from '../evidence/useSiteOptions';
import { getDefaultDates } from './proof-form';
import { ProofForm } from './ProofForm';
import { ProofLinkCard } from './ProofLinkCard';
import { RevokeLinkDialog } from './RevokeLinkDialog';
import { useProofLinks, type ProofLink } from './useProofLinks';

export function ClientProofScreen({
  route,
}: RouteProps<'ClientProof'>): JSX.Element {
  const { siteId, month } = route.params;
  const { t } = useTranslation();
  const { share } = useServices();
  const siteOptions = useSiteOptions();
  const isOffline = useStoreSelector(selectIsOffline);
  const today = getLocalDate(
    useNow(),
    useStoreSelector(selectCompany).timeZone,
  );
  const { query, messages, createAndShareLink, revokeLink } = useProofLinks();
  const shareAgain = useAction((message: string) => share.shareText(message));
  const [linkToRevoke, setLinkToRevoke] = useState<ProofLink | null>(null);

  const [firstSite] = siteOptions;
  if (!firstSite) {
    return (
      <StackScreen title={t('reports.proof.title')} isScrollable>
        <CacheGate>
          <EmptyState
            illustration="sites"
            title={t('reports.proof.noSitesTitle')}
            message={t('reports.proof.noSitesMessage')}
          />
        </CacheGate>
      </StackScreen>
    );
  }

  function renderLink(link: ProofLink): JSX.Element {
    const message = messages[link.id];
    return (
      <ProofLinkCard
        link={link}
        onShare={message ? () => shareAgain.run(message) : undefined}
        onRevoke={() => setLinkToRevoke(link)}
      />
    );
  }

  const onlySiteId = siteOptions.length === 1 ? firstSite.value : '';
  const header = (
    <Stack gap="md">
      <ProofForm
        siteOptions={siteOptions}
        defaultValues={{
          siteId: siteId ?? onlySiteId,
          ...getDefaultDates(today, month),
        }}
        isOffline={isOffline}
        onShareLink={createAndShareLink}
      />
      <SectionHeader title={t('reports.proof.activeLinks')} />
      <QueryNotice query={query} />
      <ErrorNotice message={shareAgain.errorMessage} />
    </Stack>
  );
  const placeholder = query.data ? (
    <Typography variant="paragraph" color="textSecondary">
      {t('reports.proof.noLinks')}
    </Typography>
  ) : (
    <>{query.isFetching && <SkeletonList rowCount={1} />}</>
  );

  return (
    <StackScreen title={t('reports.proof.title')}>
      <List
        data={query.data ?? []}
        keyExtractor={link => link.id}
        renderItem={({ item }) => renderLink(item)}
        onRefresh={query.refetch}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholder}
      />
      {linkToRevoke && (
        <RevokeLinkDialog
          onRevoke={() => revokeLink(linkToRevoke.id)}
          onClose={() => setLinkToRevoke(null)}
        />
      )}
    </StackScreen>
  );
}
