import { useEffect, useEffectEvent, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { CodeField } from '../../components/inputs/CodeField';
import { Stack } from '../../components/layout/Stack';
import { StackScreen } from '../../containers/StackScreen';
import { useAction } from '../../hooks/useAction';
import { CODE_LENGTH } from './account-fields';
import { FormIntro, type FormIntroProps } from './FormIntro';

export interface CodeEntryScreenProps extends FormIntroProps {
  title: string;
  label: string;
  /** A code from a deep link, which is submitted without a tap. */
  linkedCode?: string;
  onSubmit: (code: string) => Promise<void>;
  onResend?: () => Promise<unknown>;
}

export function CodeEntryScreen({
  title,
  heading,
  message,
  label,
  linkedCode,
  onSubmit,
  onResend,
}: CodeEntryScreenProps): JSX.Element {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [code, setCode] = useState('');
  const submit = useAction(onSubmit);
  const resend = useAction(async () => {
    await onResend?.();
    changeCode('');
    showToast({ message: t('auth.code.resent') });
  });

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    submit.clearError();
    resend.clearError();
    if (nextCode.length === CODE_LENGTH) {
      void submit.run(nextCode);
    }
  }

  const applyLinkedCode = useEffectEvent(changeCode);
  useEffect(() => {
    if (linkedCode) {
      applyLinkedCode(linkedCode);
    }
  }, [linkedCode]);

  const footer = (
    <Button
      label={t('common.continue')}
      disabled={code.length < CODE_LENGTH}
      isLoading={submit.isPending}
      onPress={() => submit.run(code)}
    />
  );

  return (
    <StackScreen title={title} isScrollable gutter="xxl" footer={footer}>
      <Stack gap="lg">
        <FormIntro heading={heading} message={message} />
        <CodeField
          label={label}
          length={CODE_LENGTH}
          value={code}
          onChange={changeCode}
          autoFocus={!linkedCode}
          error={resend.errorMessage ?? submit.errorMessage}
        />
        {onResend && (
          <Button
            variant="text"
            label={t('auth.code.resend')}
            isLoading={resend.isPending}
            onPress={() => resend.run()}
          />
        )}
      </Stack>
    </StackScreen>
  );
}
