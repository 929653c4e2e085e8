import { useRoute } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { CacheGate } from '../../containers/CacheGate';
import { StackScreen } from '../../containers/StackScreen';
import { TabScreen, type TabScreenProps } from '../../containers/TabScreen';
import { useStoreSelector } from '../../hooks/store';
import {
  selectCheckInSites,
  selectOpenCheckIn,
} from '../../redux/selectors/attendance';
import { selectHasRole } from '../../redux/selectors/identity';
import { CheckInView } from './CheckInView';

function PushedFrame(screenProps: TabScreenProps): JSX.Element {
  const { t } = useTranslation();
  return <StackScreen title={t('checkIn.title')} {...screenProps} />;
}

/** Both the Check-in tab and the pushed `SiteCheckIn` screen. */
export function SiteCheckInScreen(): JSX.Element {
  const { t } = useTranslation();
  const isManager = useStoreSelector(state => selectHasRole(state, 'manager'));
  const hasSite = useStoreSelector(
    state => selectCheckInSites(state).length > 0 || !!selectOpenCheckIn(state),
  );
  const Frame = useRoute().name === 'CheckIn' ? TabScreen : PushedFrame;

  if (hasSite) {
    return <CheckInView Frame={Frame} />;
  }
  return (
    <Frame isScrollable>
      <CacheGate>
        <EmptyState
          illustration="sites"
          title={t('checkIn.empty.title')}
          message={t(
            isManager
              ? 'checkIn.empty.managerMessage'
              : 'checkIn.empty.staffMessage',
          )}
        />
      </CacheGate>
    </Frame>
  );
}
