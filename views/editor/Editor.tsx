import {useEffect, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'react-redux';
import {PendingScreen} from '../../components/editing/PendingScreen';
import {usePreviewImages} from '../../helpers/usePreviewImages';
import type {ScreenParams} from '../../services/screens';
import {selectEditorSource} from '../../store/library/selectors';
import type {RootState} from '../../store/rootReducer';
import {setRetainedSourceUri} from '../../store/storage';
import {messages} from './messages';
import {PhotoEditor} from './PhotoEditor';

/** Leaves 1024 px in a 135 mm crop, and halves the memory of a 48 MP source. */
const PREVIEW_MAX_SIDE_PX = 5760;

export const Editor = ({itemId, initialTab}: ScreenParams['Editor']) => {
  const {formatMessage} = useIntl();
  const store = useStore<RootState>();
  const [source] = useState(() => selectEditorSource(store.getState(), itemId));
  const paths = useMemo(() => source && [source.sourcePath], [source]);
  const previews = usePreviewImages(paths, PREVIEW_MAX_SIDE_PX);
  const preview = Array.isArray(previews) && previews[0];

  useEffect(() => {
    store.dispatch(setRetainedSourceUri(source?.item.sourceImageUri ?? null));
    return () => {
      store.dispatch(setRetainedSourceUri(null));
    };
  }, [store, source]);

  return source && preview ? (
    <PhotoEditor source={source} preview={preview} initialTab={initialTab} />
  ) : (
    <PendingScreen
      title={formatMessage(messages.title)}
      isLoading={previews === 'loading'}
      photoCount={1}
    />
  );
};
