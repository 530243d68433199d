import {useEffect, useState} from 'react';
import {scheduleOnUI} from 'react-native-worklets';
import type {PreviewImage} from '../services/photoRenderer';
import {useServices} from './services';

/** The UI runtime draws the images, so only it knows when they are no longer in use. */
const disposePreviews = (previews: PreviewImage[]) =>
  scheduleOnUI(() => previews.forEach(({image}) => image.dispose()));

/**
 * Decodes each of `paths` once, one at a time, and disposes the images on
 * unmount. `paths` must keep its identity; null means that a file is unavailable.
 */
export const usePreviewImages = (paths: string[] | null, maxSidePx: number) => {
  const {photoRenderer} = useServices();
  const [result, setResult] = useState<PreviewImage[] | 'loading' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    if (paths === null) {
      return undefined;
    }
    let isMounted = true;
    const previews: PreviewImage[] = [];
    const loadPreviews = async () => {
      for (const path of paths) {
        if (isMounted) {
          previews.push(await photoRenderer.loadPreviewImage(path, maxSidePx));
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
