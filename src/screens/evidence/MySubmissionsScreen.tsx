import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreSelector } from '../../hooks/store';
import { selectMemberId } from '../../redux/selectors/identity';
import { HistoryList } from './HistoryList';

export function MySubmissionsScreen(): JSX.Element {
  const { t } = useTranslation();
  const memberId = useStoreSelector(selectMemberId);
  return (
    <StackScreen title={t('review.history.mine')}>
      <HistoryList memberId={memberId} />
    </StackScreen>
  );
}
