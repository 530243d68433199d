import {useEffect, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {Pressable} from 'react-native';
import {shallowEqual} from 'react-redux';
import {mediaMessages} from '../../components/media/messages';
import {getSlideshowPhotos} from '../../domain/batchActions';
import {useScreen} from '../../helpers/screen';
import {fillParent} from '../../helpers/theme';
import {useIsForeground} from '../../helpers/useIsForeground';
import {useWakeLock} from '../../helpers/useWakeLock';
import type {ScreenParams} from '../../services/screens';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectItemsByIds} from '../../store/library/selectors';
import {selectMountedCardId} from '../../store/storage';
import {showToast} from '../../store/toasts';
import {messages} from './messages';
import {PauseControls} from './PauseControls';
import {Slide} from './Slide';

const SLIDE_DURATION_MS = 3000;

/** Loops over the photos among `itemIds`, and skips those that cannot be read. */
export const Slideshow = ({itemIds}: ScreenParams['Slideshow']) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {close, isVisible} = useScreen();
  const isForeground = useIsForeground();
  const [step, setStep] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const [unreadableIds, setUnreadableIds] = useState<string[]>([]);
  const availablePhotos = useAppSelector(
    state =>
      getSlideshowPhotos(
        selectItemsByIds(state, itemIds),
        selectMountedCardId(state),
      ),
    shallowEqual,
  );
  const photos = useMemo(
    () => availablePhotos.filter(({id}) => !unreadableIds.includes(id)),
    [availablePhotos, unreadableIds],
  );
  const isEmpty = photos.length === 0;
  const isPlaying = !isPaused && isVisible && isForeground;

  useWakeLock(isPlaying);
  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const timer = setInterval(
      () => setStep(previousStep => previousStep + 1),
      SLIDE_DURATION_MS,
    );
    return () => clearInterval(timer);
  }, [isPlaying]);
  useEffect(() => {
    if (isEmpty && isVisible) {
      dispatch(showToast(messages.unreadable));
      close();
    }
  }, [close, dispatch, isEmpty, isVisible]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={formatMessage(
          isPaused ? mediaMessages.play : mediaMessages.pause,
        )}
        onPress={() => setIsPaused(!isPaused)}
        onAccessibilityEscape={close}
        style={fillParent}>
        {/* The previous slide stays below the crossfade, and the next one loads ahead. */}
        {[step - 1, step, step + 1].map(slideStep => {
          const photo = slideStep >= 0 && photos[slideStep % photos.length];
          return (
            photo && (
              <Slide
                key={slideStep}
                photo={photo}
                isShown={slideStep <= step}
                onError={() => setUnreadableIds(ids => [...ids, photo.id])}
              />
            )
          );
        })}
      </Pressable>
      {isPaused && !isEmpty && (
        <PauseControls
          position={(step % photos.length) + 1}
          count={photos.length}
          onResume={() => setIsPaused(false)}
        />
      )}
    </>
  );
};
