import {useEffect, useState} from 'react';
import {scheduleOnUI} from 'react-native-worklets';
import type {PreviewImage} from '../services/photoRenderer';
import {useServices} from './services';

export interface LoadedPreview extends PreviewImage {
  sourcePath: string;
}

/** The UI runtime draws the images, so only it knows when they are no longer in use. */
const disposePreviews = (previews: PreviewImage[]) =>
  scheduleOnUI(() => previews.forEach(({image}) => image.dispose()));

/**
 * Decodes each of `paths` once, one at a time, and disposes the images on
 * unmount. `paths` must keep its identity; null means that a file is unavailable.
 */
export const usePreviewImages = (paths: string[] | null, maxSidePx: number) => {
  const {photoRenderer} = useServices();
  const [result, setResult] = useState<LoadedPreview[] | 'loading' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    if (paths === null) {
      return undefined;
    }
    let isMounted = true;
    const previews: LoadedPreview[] = [];
    const loadPreviews = async () => {
      for (const sourcePath of paths) {
        if (isMounted) {
          const preview = await photoRenderer.loadPreviewImage(
            sourcePath,
            maxSidePx,
          );
          previews.push({...preview, sourcePath});
        }
      }
      return previews;
    };
    const loading = loadPreviews().then(setResult, () => setResult('failed'));
    return () => {
      isMounted = false;
      loading.then(() => disposePreviews(previews));
    };
  }, [photoRenderer, paths, maxSidePx]);

  return paths === null ? 'failed' : result;
};
