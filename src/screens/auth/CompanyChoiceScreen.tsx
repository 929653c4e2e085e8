import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { EmptyState } from '../../components/states/EmptyState';
import { StackScreen } from '../../containers/StackScreen';
import { useServices } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import type { RouteProps } from '../../types/routes/routes';

/** For a new email that came by link, and for a former member. */
export function CompanyChoiceScreen({
  navigation,
  route,
}: RouteProps<'CompanyChoice'>): JSX.Element {
  const { proof, hasLogin } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast } = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteLogin = useAction(async () => {
    await api.request('post', '/auth/delete', { body: proof });
    setIsDeleting(false);
    showToast({ message: t('settings.delete.done') });
    navigation.popToTop();
  });

  const footer = (
    <>
      <Button
        label={t('auth.signIn.haveInvite')}
        onPress={() => navigation.navigate('InviteCode', { proof })}
      />
      <Button
        variant="outline"
        label={t('auth.noCompany.create')}
        onPress={() => navigation.navigate('SignUp', { proof })}
      />
      {hasLogin && (
        <Button
          variant="text"
          label={t('auth.noCompany.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </>
  );
  const messageKey = hasLogin ? 'formerMessage' : 'newMessage';

  return (
    <StackScreen title={t('auth.noCompany.title')} isScrollable footer={footer}>
      <EmptyState
        illustration="people"
        title={t('auth.noCompany.heading')}
        message={t(`auth.noCompany.${messageKey}`, { email: proof.email })}
      />
      <ConfirmDialog
        isVisible={isDeleting}
        title={t('settings.delete.heading.account')}
        message={t('auth.noCompany.deleteMessage')}
        confirmLabel={t('settings.delete.title.account')}
        isDestructive
        isLoading={deleteLogin.isPending}
        error={deleteLogin.errorMessage}
        onConfirm={() => deleteLogin.run()}
        onCancel={() => setIsDeleting(false)}
      />
    </StackScreen>
  );
}
