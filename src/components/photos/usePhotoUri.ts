import { useEffect, useState } from 'react';

import { useActions } from '../../providers/AppStoreProvider';

export type PhotoSize = 'thumbnail' | 'full';

/** Returns undefined while loading, and null if the file is missing or cannot be read. */
export function usePhotoUri(filePath: string, size: PhotoSize): string | null | undefined {
  const actions = useActions();
  const [result, setResult] = useState<{ filePath: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    void actions
      .getPhotoUri({ filePath }, size)
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setResult({ filePath, uri });
      });
    return () => {
      isCurrent = false;
    };
  }, [actions, filePath, size]);

  // A recycled list cell still holds the result for its previous photo.
  return result?.filePath === filePath ? result.uri : undefined;
}
