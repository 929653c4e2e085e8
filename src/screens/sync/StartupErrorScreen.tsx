import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { ErrorState } from '../../components/states/ErrorState';
import { useAction } from '../../hooks/useAction';
import { useSignOut } from '../../hooks/useSignOut';
import { useSplashHiding } from '../../hooks/useSplashHiding';

export interface StartupErrorScreenProps {
  message: string;
  onRetry: () => void;
}

export function StartupErrorScreen({
  message,
  onRetry,
}: StartupErrorScreenProps): JSX.Element {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const restart = useAction(() => signOut().then(onRetry));
  useSplashHiding();
  return (
    <Screen
      isScrollable
      footer={
        <Button
          variant="text"
          label={t('sync.signOut')}
          onPress={restart.run}
        />
      }
    >
      <ErrorState message={restart.errorMessage ?? message} onRetry={onRetry} />
    </Screen>
  );
}
