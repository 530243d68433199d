import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {IconName} from '../../components/icons/Icon';
import type {GalleryFilter} from '../../domain/gallery';
import {useServices} from '../../helpers/services';
import {setFilter} from '../../store/gallery';
import {useAppDispatch} from '../../store/hooks';
import {emptyBodyMessages, emptyTitleMessages, messages} from './messages';

const ICONS: Record<GalleryFilter, IconName> = {
  all: 'picture',
  photos: 'camera',
  videos: 'video-camera',
  favorites: 'heart',
};

export const EmptyGallery = ({filter}: {filter: GalleryFilter}) => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon={ICONS[filter]}
      title={formatMessage(emptyTitleMessages[filter])}
      body={formatMessage(emptyBodyMessages[filter])}>
      {filter === 'all' ? (
        <Button
          label={formatMessage(messages.openCamera)}
          onPress={() => navigator.popToRoot()}
        />
      ) : (
        <Button
          variant="secondary"
          label={formatMessage(messages.showAll)}
          onPress={() => dispatch(setFilter('all'))}
        />
      )}
    </EmptyState>
  );
};
