import {useEffect, useState} from 'react';
import {useAppDispatch} from '../../store/hooks';
import {
  releaseCollagePaths,
  resolveCollagePaths,
} from '../../store/library/collageSources';

/** Returns the file of each photo: undefined while they are prepared, and null if any is unavailable. */
export const useCollagePaths = (itemIds: string[]) => {
  const dispatch = useAppDispatch();
  const [paths, setPaths] = useState<string[] | null>();

  useEffect(() => {
    const request = dispatch(resolveCollagePaths(itemIds));
    request.then(result =>
      setPaths(result.every(path => path !== null) ? result : null),
    );
    return () => {
      request.then(result => dispatch(releaseCollagePaths(result)));
    };
  }, [dispatch, itemIds]);

  return paths;
};
