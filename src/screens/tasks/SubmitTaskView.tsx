import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Notice } from '../../components/indicators/Notice';
import { TextField } from '../../components/inputs/TextField';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { PermissionPrimer } from '../../components/sheets/PermissionPrimer';
import { Typography } from '../../components/text/Typography';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useLivePosition } from '../../hooks/useLivePosition';
import { usePermission } from '../../hooks/usePermission';
import { selectSiteTimeZone } from '../../redux/selectors/identity';
import { selectIsOffline } from '../../redux/selectors/sync';
import { selectDrafts } from '../../redux/selectors/tasks';
import { removeDraftPhoto, submitDraft } from '../../redux/thunks/drafts';
import {
  countMissingPhotos,
  MAX_PHOTO_COUNT,
  type TaskProgress,
} from '../../utils/task-status';
import { AttemptList, AttemptOutcome } from './AttemptList';
import { CaptureTile } from './CaptureTile';
import { LocationNotice } from './LocationNotice';
import { PhotoGrid } from './PhotoGrid';
import { TaskSummary } from './TaskSummary';
import { useDraftNote } from './useDraftNote';
import { usePhotoCapture } from './usePhotoCapture';

const MAX_NOTE_LENGTH = 500;

export interface SubmitTaskViewProps {
  progress: TaskProgress;
  /** The task was deleted or reassigned after its draft was started. */
  isWithdrawn: boolean;
  headerAction: ReactNode;
}

export function SubmitTaskView({
  progress,
  isWithdrawn,
  headerAction,
}: SubmitTaskViewProps): JSX.Element {
  const { task, attempts } = progress;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const isOffline = useStoreSelector(selectIsOffline);
  const timeZone = useStoreSelector(state =>
    selectSiteTimeZone(state, task.siteId),
  );
  const photos =
    useStoreSelector(state => selectDrafts(state)[task.id]?.photos) ?? [];
  const {
    note,
    setNote,
    flushNote,
    errorMessage: noteError,
  } = useDraftNote(task);
  const capture = usePhotoCapture(task, flushNote);
  const locationPermission = usePermission('location');
  const { recentFix } = useLivePosition(
    locationPermission.status === 'granted',
  );

  const removePhoto = useAction((photoId: string) =>
    dispatch(removeDraftPhoto(task, photoId)),
  );
  const submit = useAction(async () => {
    await flushNote();
    await dispatch(submitDraft(task, note, recentFix));
    showToast({
      message: t(
        isOffline ? 'tasks.proof.savedOffline' : 'tasks.proof.submitted',
      ),
      tone: 'success',
    });
    navigation.goBack();
  });

  const missingCount = countMissingPhotos(task, photos.length);
  const errorMessage =
    submit.errorMessage ??
    capture.errorMessage ??
    removePhoto.errorMessage ??
    noteError;

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      {missingCount > 0 && (
        <Typography variant="caption" color="textSecondary" align="center">
          {t('tasks.proof.photosMissing', { count: missingCount })}
        </Typography>
      )}
      <Button
        label={t('tasks.proof.submit')}
        disabled={missingCount > 0 || capture.isPending}
        onPress={submit.run}
      />
    </>
  );
  const captureTile = photos.length < MAX_PHOTO_COUNT && (
    <CaptureTile
      isRequired={missingCount > 0}
      label={
        missingCount > 0
          ? t('tasks.proof.takePhoto', { position: photos.length + 1 })
          : t('tasks.proof.addPhoto')
      }
      onPress={capture.takePhoto}
    />
  );

  return (
    <StackScreen
      title={t('tasks.detail.title')}
      headerAction={headerAction}
      isScrollable
      footer={footer}
    >
      <Stack gap="md">
        <TaskSummary progress={progress} />
        {isWithdrawn && (
          <Notice tone="warning" message={t('tasks.proof.withdrawn')} />
        )}
        {attempts[0] && <AttemptOutcome attempt={attempts[0]} />}
        <SectionHeader
          title={t('tasks.proof.title')}
          detail={t('tasks.countOfTotal', {
            done: photos.length,
            total: Math.max(task.photosRequired, photos.length),
          })}
        />
        {capture.isDenied && (
          <Notice
            tone="danger"
            icon={CameraOff}
            title={t('tasks.proof.cameraOffTitle')}
            message={t('tasks.proof.cameraOffMessage')}
            actionLabel={t('tasks.proof.openSettings')}
            onPress={capture.openSettings}
          />
        )}
        <PhotoGrid
          photos={photos}
          timeZone={timeZone}
          onRemove={removePhoto.run}
          nextTile={captureTile}
        />
        <LocationNotice permission={locationPermission} />
        <TextField
          label={t('tasks.proof.note')}
          placeholder={t('tasks.proof.notePlaceholder')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
        />
        <AttemptList
          siteId={task.siteId}
          attempts={attempts}
          isLatestOutcomeHidden
        />
      </Stack>
      <PermissionPrimer
        icon={Camera}
        title={t('tasks.proof.cameraPrimerTitle')}
        message={t('tasks.proof.cameraPrimerMessage')}
        {...capture.primer}
      />
    </StackScreen>
  );
}
