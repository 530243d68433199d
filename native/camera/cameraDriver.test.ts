import {renderHook} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {
  createDeferred,
  findOutput,
  RECORDING_OPTIONS,
  renderFeed,
  settle,
} from '../../test/support/nativeCamera';
import {phone} from '../../test/support/visionCameraMock';

describe('capturePhoto', () => {
  it("resolves with the path of the camera's file", async () => {
    const {controls} = await renderFeed();

    expect(await controls.capturePhoto('off')).toBe('/tmp/photo.jpg');
  });

  it.each([
    ['back', 'on'],
    ['front', 'off'],
  ])(
    'with flash on, asks the %s camera for flashMode %s',
    async (position, flashMode) => {
      const {controls} = await renderFeed({position});

      await controls.capturePhoto('on');

      expect(phone.capturePhotoToFile).toHaveBeenCalledWith({flashMode}, {});
    },
  );

  it('does not wait for an earlier photo', async () => {
    const {controls} = await renderFeed();
    phone.capturePhotoToFile.mockReturnValueOnce(createDeferred().promise);

    controls.capturePhoto('off');

    expect(await controls.capturePhoto('off')).toBe('/tmp/photo.jpg');
  });

  it('works after a failed photo', async () => {
    const {controls} = await renderFeed();
    phone.capturePhotoToFile.mockRejectedValueOnce(new Error('Capture failed'));

    await expect(controls.capturePhoto('off')).rejects.toThrow(
      'Capture failed',
    );
    expect(await controls.capturePhoto('off')).toBe('/tmp/photo.jpg');
  });

  it('keeps the session running until the photo is written', async () => {
    const feed = await renderFeed();
    const photo = createDeferred();
    phone.capturePhotoToFile.mockReturnValueOnce(photo.promise);
    feed.controls.capturePhoto('off');

    await feed.update({isActive: false});
    expect(phone.session.isRunning).toBe(true);
    await settle(() => photo.resolve({filePath: '/tmp/photo.jpg'}));

    expect(phone.session.isRunning).toBe(false);
  });

  it('delays a lens flip until the photo is written', async () => {
    const feed = await renderFeed();
    phone.capturePhotoToFile.mockReturnValueOnce(createDeferred().promise);
    feed.controls.capturePhoto('off');

    await feed.update({position: 'front'});

    expect(phone.session.configure).toHaveBeenCalledTimes(1);
  });

  it('rejects while the feed is inactive', async () => {
    const feed = await renderFeed();
    await feed.update({isActive: false});

    await expect(feed.controls.capturePhoto('off')).rejects.toThrow(
      'not running',
    );
  });
});

describe('a recording', () => {
  const startRecording = async () => {
    const feed = await renderFeed({mode: 'video'});
    const recording = await feed.controls.startRecording(RECORDING_OPTIONS);
    return {feed, recording};
  };

  it('is written to outputPath with the size limit', async () => {
    await startRecording();

    expect(phone.createRecorder).toHaveBeenCalledWith({
      filePath: '/recordings/clip.mp4',
      maxFileSize: 5e8,
    });
  });

  it('finishes only when the recorder has closed the file', async () => {
    const {recording} = await startRecording();
    const onFinished = jest.fn();
    recording.finished.then(onFinished);

    await settle(recording.stop);
    expect(onFinished).not.toHaveBeenCalled();
    await settle(() => phone.recorder.emitFinished('stopped'));

    expect(onFinished).toHaveBeenCalledWith('stopped');
  });

  it('stops the recorder once when stopped twice', async () => {
    const {recording} = await startRecording();

    recording.stop();
    recording.stop();

    expect(phone.recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  it('reports the size limit', async () => {
    const {recording} = await startRecording();

    phone.recorder.emitFinished('max-file-size-reached');

    expect(await recording.finished).toBe('sizeLimit');
  });

  it('failure case 8: resolves as interrupted on a recorder error', async () => {
    const {recording} = await startRecording();

    phone.recorder.emitError(new Error('Recording stopped'));

    expect(await recording.finished).toBe('interrupted');
  });

  it('failure case 8: is interrupted when Android stops it unasked', async () => {
    const {recording} = await startRecording();

    phone.recorder.emitFinished('stopped');

    expect(await recording.finished).toBe('interrupted');
  });

  it('failure case 8: is closed when a call takes the microphone', async () => {
    const {recording} = await startRecording();

    phone.session.emit(
      'interruptionStarted',
      'audio-device-in-use-by-another-client',
    );
    phone.recorder.emitFinished('stopped');

    expect(phone.recorder.stopRecording).toHaveBeenCalled();
    expect(await recording.finished).toBe('interrupted');
  });

  it('failure case 8: is closed before the session stops', async () => {
    const {feed} = await startRecording();

    await feed.update({isActive: false});
    expect(phone.recorder.stopRecording).toHaveBeenCalled();
    expect(phone.session.isRunning).toBe(true);
    await settle(() => phone.recorder.emitFinished('stopped'));

    expect(phone.session.isRunning).toBe(false);
  });

  it('rejects when the recorder cannot start', async () => {
    phone.recorder.startRecording.mockRejectedValue(new Error('No encoder'));

    await expect(startRecording()).rejects.toThrow('No encoder');
  });

  it('is interrupted when it finishes before it has started', async () => {
    phone.recorder.startRecording.mockImplementation(onFinished => {
      onFinished('/video.mp4', 'stopped');
      return createDeferred().promise;
    });

    const {recording} = await startRecording();

    expect(await recording.finished).toBe('interrupted');
  });
});

describe("the phone's orientation", () => {
  it('is given to a photo, and not to the live frames', async () => {
    const {controls} = await renderFeed();
    phone.emitOrientation('left');

    await controls.capturePhoto('off');

    expect(findOutput('photo').output.outputOrientation).toBe('left');
    expect(findOutput('frame').output.outputOrientation).toBe('up');
  });

  it('is fixed at the start of a recording', async () => {
    const {controls} = await renderFeed({mode: 'video'});
    phone.emitOrientation('right');

    await controls.startRecording(RECORDING_OPTIONS);
    phone.emitOrientation('up');

    expect(findOutput('video').output.outputOrientation).toBe('right');
  });

  it.each([
    ['ios', 'right', 270],
    ['ios', 'left', 90],
    ['android', 'left', 270],
    ['android', 'right', 90],
    ['android', 'down', 180],
  ])(
    'on %s, %s rotates glyphs by %i°',
    async (os, orientation, expectedRotation) => {
      jest.replaceProperty(Platform, 'OS', os);
      const {camera} = await renderFeed();
      const {result} = renderHook(camera.useGlyphRotation);

      await settle(() => phone.emitOrientation(orientation));

      expect(result.current).toBe(expectedRotation);
    },
  );

  it('is not measured while the feed is inactive', async () => {
    const feed = await renderFeed();

    await feed.update({isActive: false});

    expect(phone.emitOrientation).toBeNull();
  });
});
