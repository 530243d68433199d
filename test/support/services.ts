import {createFakeCamera} from '../../dev/camera.fake';
import {createCommonFakes} from '../../dev/fakeServices';
import {createFakeImageCropper} from '../../dev/imageCropper.fake';
import {createFakeVideoExporter} from '../../dev/videoExporter.fake';
import {FakeVideoPlayer} from '../../dev/videoPlayer.fake';

/** Returns every service but the navigator. Pass `{files, values}` to start from stored data. */
export const createTestServices = storedData => {
  const fakes = createCommonFakes(storedData);
  return {
    ...fakes,
    camera: createFakeCamera(fakes.fileStorage, fakes.clock),
    feedbackClient: null,
    imageCropper: createFakeImageCropper(),
    videoExporter: createFakeVideoExporter(fakes.fileStorage),
    VideoPlayer: FakeVideoPlayer,
  };
};
