import {getCaptureTime} from '../../domain/captureJob';
import {
  getCollageDetails,
  getEditDetails,
  type ItemDetails,
} from '../../domain/itemDetails';
import type {MediaItem} from '../../domain/media';
import type {RenderParams} from '../../domain/renderParams';
import type {CollageRequest, RenderedPhoto} from '../../domain/renderRequests';
import type {Message} from '../../i18n/createMessages';
import {setEvaluationTime} from '../access';
import {selectCaptureSettings} from '../captureSettings';
import type {AppThunk} from '../thunk';
import {showToast} from '../toasts';
import {copyToDeviceGallery} from './deviceGallery';
import {messages} from './messages';
import {allocateIdentity, saveRenderedPhoto} from './saveItem';
import {type EditorSource, selectDestination} from './selectors';
import {ensureFreeSpace} from './storageThunks';

const renderAndSave =
  (
    details: ItemDetails,
    renderPhoto: () => Promise<RenderedPhoto>,
    failureMessage: Message,
  ): AppThunk<Promise<MediaItem | null>> =>
  async (dispatch, getState) => {
    if (!(await dispatch(ensureFreeSpace()))) {
      return null;
    }
    const newItem = {
      ...details,
      ...dispatch(allocateIdentity()),
      storage: selectDestination(getState()),
    };
    try {
      const photo = await renderPhoto();
      const item = await dispatch(saveRenderedPhoto(newItem, photo));
      await dispatch(copyToDeviceGallery(item.id));
      return item;
    } catch {
      dispatch(showToast(failureMessage));
      return null;
    }
  };

/** Resolves with the new item, or with null after showing why the save failed. */
export const saveEdit =
  (
    {item, sourcePath, initialParams}: EditorSource,
    editedParams: RenderParams,
  ): AppThunk<Promise<MediaItem | null>> =>
  (dispatch, _getState, {clock, photoRenderer}) => {
    // The source decides the watermark, so no edit can double or drop it.
    const params = {...editedParams, hasWatermark: initialParams.hasWatermark};
    const captureTime = getCaptureTime(Date.parse(item.createdAt));
    return dispatch(
      renderAndSave(
        getEditDetails(item, params, clock.getNowMs()),
        () => photoRenderer.renderPhoto({sourcePath, params, captureTime}),
        messages.editFailed,
      ),
    );
  };

/** Resolves with the new item, or with null after showing why the save failed. */
export const saveCollage =
  (
    layout: Pick<CollageRequest, 'size' | 'cells' | 'backgroundColor'>,
  ): AppThunk<Promise<MediaItem | null>> =>
  (dispatch, getState, {clock, photoRenderer}) => {
    const nowMs = clock.getNowMs();
    dispatch(setEvaluationTime(nowMs));
    const {hasWatermark} = selectCaptureSettings(getState());
    const captureTime = getCaptureTime(nowMs);
    return dispatch(
      renderAndSave(
        getCollageDetails(hasWatermark, nowMs),
        () =>
          photoRenderer.renderCollage({...layout, hasWatermark, captureTime}),
        messages.collageFailed,
      ),
    );
  };
