import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import { useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormTextField';
import { Notice } from '../../components/indicators/Notice';
import { Stack } from '../../components/layout/Stack';
import { DiscardGuard } from '../../containers/DiscardGuard';
import { SaveFooter } from '../../containers/SaveFooter';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { selectCompany } from '../../redux/selectors/identity';
import { selectIsOffline } from '../../redux/selectors/sync';
import { enqueueOperation } from '../../redux/thunks/queue';
import type { Schemas } from '../../types/rows';
import { createId } from '../../utils/ids';

const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 2000;

function buildAnnouncementSchema(t: TFunction) {
  return z.object({
    title: z
      .string()
      .trim()
      .min(1, t('announcements.composer.titleRequired'))
      .max(MAX_TITLE_LENGTH),
    body: z
      .string()
      .trim()
      .min(1, t('announcements.composer.bodyRequired'))
      .max(MAX_BODY_LENGTH),
  });
}

export function AnnouncementComposerScreen(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const company = useStoreSelector(selectCompany);
  const isOffline = useStoreSelector(selectIsOffline);

  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(buildAnnouncementSchema(t)),
    defaultValues: { title: '', body: '' },
  });

  const sending = useAction(async (payload: Schemas['NewAnnouncement']) => {
    await dispatch(
      enqueueOperation(
        { entity: 'announcement', op: 'create', entityId: createId(), payload },
        { subject: payload.title },
      ),
    );
    setIsSaved(true);
  });

  const footer = (
    <SaveFooter
      label={t('announcements.composer.send')}
      action={sending}
      isSaved={isSaved}
      onPress={handleSubmit(values => sending.run(values))}
    />
  );

  return (
    <StackScreen
      title={t('announcements.composer.title')}
      isScrollable
      footer={footer}
    >
      <Stack gap="lg">
        {isOffline ? (
          <Notice
            tone="warning"
            icon={CloudOff}
            message={t('announcements.composer.offline')}
          />
        ) : (
          <Notice
            tone="neutral"
            icon={Users}
            message={t('announcements.composer.audience', {
              company: company.name,
            })}
          />
        )}
        <FormTextField
          control={control}
          name="title"
          label={t('announcements.composer.titleLabel')}
          placeholder={t('announcements.composer.titlePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('body')}
        />
        <FormTextField
          control={control}
          name="body"
          label={t('announcements.composer.bodyLabel')}
          placeholder={t('announcements.composer.bodyPlaceholder')}
          maxLength={MAX_BODY_LENGTH}
          multiline
          style={styles.body}
        />
      </Stack>
      <DiscardGuard isDirty={formState.isDirty} isSaved={isSaved} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 200 } });
