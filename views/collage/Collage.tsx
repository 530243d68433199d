import {useIntl} from 'react-intl';
import {PendingScreen} from '../../components/editing/PendingScreen';
import {usePreviewImages} from '../../helpers/usePreviewImages';
import type {ScreenParams} from '../../services/screens';
import {CollageEditor} from './CollageEditor';
import {messages} from './messages';
import {useCollagePaths} from './useCollagePaths';

/** The tallest cell is about this many pixels high on a 3× screen. */
const PREVIEW_MAX_SIDE_PX = 1600;

export const Collage = ({itemIds}: ScreenParams['Collage']) => {
  const {formatMessage} = useIntl();
  const paths = useCollagePaths(itemIds);
  const previews = usePreviewImages(paths ?? null, PREVIEW_MAX_SIDE_PX);

  return Array.isArray(previews) ? (
    <CollageEditor previews={previews} />
  ) : (
    <PendingScreen
      title={formatMessage(messages.title)}
      isLoading={paths === undefined || previews === 'loading'}
      photoCount={itemIds.length}
    />
  );
};
