import { useEffect, useState, type JSX } from 'react';
import {
  PhotoFrame,
  type PhotoFrameProps,
} from '../components/photos/PhotoFrame';
import { useMemberRuntime } from '../hooks/contexts';
import { useStoreSelector } from '../hooks/store';
import { selectIsOffline, selectUnsentPhotoIds } from '../redux/selectors/sync';
import type { PhotoSize } from '../sync/photo-cache';

export interface StoredPhotoProps extends Omit<
  PhotoFrameProps,
  'uri' | 'state'
> {
  photoId: string;
  size: PhotoSize;
}

/** Shows a photo from the phone's files, downloading it if needed. */
export function StoredPhoto({
  photoId,
  size,
  ...frameProps
}: StoredPhotoProps): JSX.Element {
  const { photoCache } = useMemberRuntime();
  const isUnsent = useStoreSelector(state =>
    selectUnsentPhotoIds(state).has(photoId),
  );
  const isOffline = useStoreSelector(selectIsOffline);
  // The id is kept with the result, because a list recycles this component for other photos.
  const [result, setResult] = useState<{
    photoId: string;
    uri: string | null;
  }>();

  // It runs again when the file moves after its upload, and when the connection returns.
  useEffect(() => {
    let isCurrent = true;
    void photoCache
      .loadPhoto(photoId, size)
      .catch(() => null)
      .then(uri => isCurrent && setResult({ photoId, uri }));
    return () => {
      isCurrent = false;
    };
  }, [photoCache, photoId, size, isUnsent, isOffline]);

  if (result?.photoId !== photoId) {
    return <PhotoFrame uri={null} state="loading" {...frameProps} />;
  }
  return (
    <PhotoFrame
      uri={result.uri}
      state={result.uri ? 'ready' : 'unavailable'}
      {...frameProps}
    />
  );
}
