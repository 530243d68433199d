import {useState} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'react-redux';
import {PendingScreen} from '../../components/editing/PendingScreen';
import {usePreviewImages} from '../../helpers/usePreviewImages';
import type {ScreenParams} from '../../services/screens';
import {selectItemPath} from '../../store/library/selectors';
import {selectMediaItem} from '../../store/media';
import type {RootState} from '../../store/rootReducer';
import {CollageEditor} from './CollageEditor';
import {messages} from './messages';

/** The tallest cell is about this many pixels high on a 3× screen. */
const PREVIEW_MAX_SIDE_PX = 1600;

/** Returns null if any of the files is unavailable. */
const selectPaths = (state: RootState, itemIds: string[]): string[] | null => {
  const paths = itemIds.map(id => {
    const item = selectMediaItem(state, id);
    return item ? selectItemPath(state, item) : null;
  });
  return paths.every(path => path !== null) ? paths : null;
};

export const Collage = ({itemIds}: ScreenParams['Collage']) => {
  const {formatMessage} = useIntl();
  const store = useStore<RootState>();
  const [paths] = useState(() => selectPaths(store.getState(), itemIds));
  const previews = usePreviewImages(paths, PREVIEW_MAX_SIDE_PX);

  return Array.isArray(previews) ? (
    <CollageEditor previews={previews} />
  ) : (
    <PendingScreen
      title={formatMessage(messages.title)}
      isLoading={previews === 'loading'}
      photoCount={itemIds.length}
    />
  );
};
