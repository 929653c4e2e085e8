import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMemberRuntime, useServices } from '../../hooks/contexts';
import { setCapturingTask } from '../../redux/thunks/drafts';

/** Reopens the task whose camera was open when the OS killed the app. */
export function CaptureRestorer(): null {
  const navigation = useNavigation();
  const { store } = useMemberRuntime();
  const { crashReports } = useServices();

  useEffect(() => {
    const taskId = store.getState().queue.capturingTaskId;
    if (taskId) {
      navigation.navigate('TaskDetail', { taskId });
      store.dispatch(setCapturingTask(null)).catch(crashReports.recordError);
    }
  }, [navigation, store, crashReports]);

  return null;
}
