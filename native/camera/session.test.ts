import {
  createDeferred,
  createLiveFrame,
  findOutput,
  getConnection,
  renderFeed,
  settle,
} from '../../test/support/nativeCamera';
import {phone, resetPhone} from '../../test/support/visionCameraMock';

const getOutputKinds = () =>
  getConnection().outputs.map(({output}) => output.kind);

describe('the configuration', () => {
  it.each(['photo', 'video'])(
    'has a %s output, a preview and frames',
    async mode => {
      await renderFeed({mode});

      expect(getOutputKinds()).toEqual([mode, 'preview', 'frame']);
    },
  );

  it('requests the largest 4:3 JPEG at maximum quality', async () => {
    await renderFeed();

    expect(findOutput('photo').output.options).toMatchObject({
      targetResolution: {width: 3024, height: 4032},
      containerFormat: 'jpeg',
      quality: 1,
      qualityPrioritization: 'quality',
    });
  });

  it.each([true, false])('records MP4 with enableAudio %s', async hasAudio => {
    await renderFeed({mode: 'video', hasAudio});

    expect(findOutput('video').output.options).toMatchObject({
      fileType: 'mp4',
      enableAudio: hasAudio,
    });
  });

  it.each(['photo', 'video'])(
    'failure case 3: mirrors the front preview but never the %s',
    async mode => {
      await renderFeed({position: 'front', mode});

      expect(findOutput(mode).mirrorMode).toBe('off');
      expect(findOutput('preview').mirrorMode).toBe('auto');
      expect(findOutput('frame').mirrorMode).toBe('on');
    },
  );

  it('does not mirror frames of the back camera', async () => {
    await renderFeed();

    expect(findOutput('frame').mirrorMode).toBe('off');
  });

  it('gives the photo resolution the highest priority', async () => {
    await renderFeed();

    expect(getConnection().constraints[0].resolutionBias.kind).toBe('photo');
  });

  it('requests 8-bit sRGB', async () => {
    await renderFeed();

    expect(getConnection().constraints).toContainEqual({
      videoDynamicRange: expect.objectContaining({
        bitDepth: 'sdr-8-bit',
        colorSpace: 'srgb',
      }),
    });
  });

  it('keeps haptics available', async () => {
    await renderFeed();

    expect(phone.session.configure.mock.lastCall[1]).toEqual({
      allowHapticsAndSystemSoundsPlayback: true,
    });
  });

  it.each([
    ['the color', {liveFrame: createLiveFrame()}],
    ['the crop', {focalMm: 135}],
    ['the torch', {isTorchOn: true}],
    ['microphone access in photo mode', {hasAudio: false}],
  ])('is kept when %s changes', async (_name, changes) => {
    const feed = await renderFeed();

    await feed.update(changes);

    expect(phone.session.configure).toHaveBeenCalledTimes(1);
  });

  it('is repeated without frames when the device rejects three outputs', async () => {
    phone.session.configure.mockRejectedValueOnce(new Error('Unsupported'));

    const feed = await renderFeed();

    expect(getOutputKinds()).toEqual(['photo', 'preview']);
    expect(feed.getStatus().state).toBe('ready');
  });

  it('is repeated without frames after a session error', async () => {
    const feed = await renderFeed();

    await settle(() => phone.session.emit('error', new Error('Stream config')));

    expect(getOutputKinds()).toEqual(['photo', 'preview']);
    expect(feed.getStatus().state).toBe('ready');
  });

  it('waits for the one in progress, then applies only the latest', async () => {
    const feed = await renderFeed();
    const slowConfiguration = createDeferred();
    phone.session.configure.mockClear();
    phone.session.configure.mockReturnValueOnce(slowConfiguration.promise);

    await feed.update({position: 'front'});
    await feed.update({mode: 'video'});
    await feed.update({position: 'back'});
    expect(phone.session.configure).toHaveBeenCalledTimes(1);
    await settle(() => slowConfiguration.resolve([phone.session.controller]));

    expect(phone.session.configure).toHaveBeenCalledTimes(2);
    expect(getConnection().input.id).toBe('back');
    expect(getOutputKinds()).toContain('video');
  });
});

describe('the session', () => {
  it('is not configured while inactive', async () => {
    await renderFeed({isActive: false});

    expect(phone.session.configure).not.toHaveBeenCalled();
  });

  it('stops when the feed becomes inactive', async () => {
    const feed = await renderFeed();

    await feed.update({isActive: false});

    expect(phone.session.isRunning).toBe(false);
  });

  it('resumes without a new configuration', async () => {
    const feed = await renderFeed();
    await feed.update({isActive: false});

    await feed.update({isActive: true});

    expect(phone.session.isRunning).toBe(true);
    expect(phone.session.configure).toHaveBeenCalledTimes(1);
  });

  it('releases the camera on unmount', async () => {
    const feed = await renderFeed();

    await feed.unmount();

    expect(phone.session.isRunning).toBe(false);
    expect(phone.session.configure).toHaveBeenLastCalledWith([]);
  });

  it('is replaced after Android re-creates the activity', async () => {
    const feed = await renderFeed();
    await feed.unmount();
    const {session: nextSession} = resetPhone();

    await renderFeed({}, feed.camera);

    expect(nextSession.isRunning).toBe(true);
  });
});
