import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/contexts';
import { useStoreSelector } from '../../hooks/store';
import { useServerQuery, type ServerQuery } from '../../hooks/useServerQuery';
import { selectTable } from '../../redux/selectors/tables';
import type { Schemas } from '../../types/rows';
import { formatPeriod } from './proof-form';

export type ProofLink = Schemas['ProofLinkRow'];

export interface ProofLinks {
  query: ServerQuery<ProofLink[]>;
  /** The share texts of the links created here, by link id. The server cannot repeat a URL. */
  messages: Record<string, string>;
  createAndShareLink: (request: Schemas['ProofLinkRequest']) => Promise<void>;
  revokeLink: (linkId: string) => Promise<void>;
}

export function useProofLinks(): ProofLinks {
  const { t } = useTranslation();
  const { api, share } = useServices();
  const sites = useStoreSelector(state => selectTable(state, 'sites'));
  const query = useServerQuery('/proof-links', {});
  const [messages, setMessages] = useState<Record<string, string>>({});

  async function createAndShareLink(
    body: Schemas['ProofLinkRequest'],
  ): Promise<void> {
    const { link, url } = await api.request('post', '/proof-links', { body });
    const message = t('reports.proof.shareMessage', {
      site: sites[link.siteId]?.name,
      period: formatPeriod(t, link),
      url,
    });
    setMessages(previous => ({ ...previous, [link.id]: message }));
    query.refetch();
    await share.shareText(message);
  }

  async function revokeLink(linkId: string): Promise<void> {
    try {
      await api.request('delete', '/proof-links/{link_id}', {
        path: { link_id: linkId },
      });
    } finally {
      // Also after a refusal: another Manager may have revoked the link first.
      query.refetch();
    }
  }

  return { query, messages, createAndShareLink, revokeLink };
}
