import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreSelector } from '../../hooks/store';
import { selectCurrentMember } from '../../redux/selectors/identity';

/** A sign-in or invite link was opened while someone is signed in, as on a shared phone. */
export function IgnoredLinkScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useStoreSelector(selectCurrentMember);
  return (
    <StackScreen title={t('auth.ignoredLink.title')} isScrollable>
      <EmptyState
        illustration="mail"
        title={t('auth.ignoredLink.heading', { name })}
        message={t('auth.ignoredLink.message')}
        actionLabel={t('auth.ignoredLink.action')}
        onAction={() =>
          navigation.navigate('Home', { screen: 'Settings' }, { pop: true })
        }
      />
    </StackScreen>
  );
}
