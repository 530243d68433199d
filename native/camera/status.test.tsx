import {render} from '@testing-library/react-native';
import {useState} from 'react';
import {
  createDeferred,
  createLiveFrame,
  createFeedProps,
  createNativeCamera,
  getConnection,
  renderFeed,
  settle,
} from '../../test/support/nativeCamera';
import {createDevice, phone} from '../../test/support/visionCameraMock';

describe('the status', () => {
  it('describes the lens in use', async () => {
    const feed = await renderFeed();

    expect(feed.getStatus()).toEqual({
      state: 'ready',
      lens: {
        lensFocalMm: 24,
        frameSize: {width: 3024, height: 4032},
        hasFlash: true,
        hasTorch: true,
        canFlip: true,
      },
    });
  });

  it('has the video size that the device chose, in portrait', async () => {
    phone.videoResolution = {width: 1920, height: 1080};

    const feed = await renderFeed({mode: 'video'});

    expect(feed.getStatus().lens.frameSize).toEqual({
      width: 1080,
      height: 1920,
    });
  });

  it('is starting during a reconfiguration', async () => {
    const feed = await renderFeed();
    phone.session.configure.mockReturnValueOnce(createDeferred().promise);

    await feed.update({position: 'front'});

    expect(feed.getStatus()).toEqual({state: 'starting'});
  });

  it('is starting only while another app has the camera', async () => {
    const feed = await renderFeed();

    await settle(() =>
      phone.session.emit(
        'interruptionStarted',
        'video-device-in-use-by-another-client',
      ),
    );
    expect(feed.getStatus().state).toBe('starting');
    await settle(() => phone.session.emit('interruptionEnded'));

    expect(feed.getStatus().state).toBe('ready');
  });

  it('is noCamera on a device without one', async () => {
    phone.devices = [];

    expect((await renderFeed()).getStatus()).toEqual({state: 'noCamera'});
  });

  it('offers no flip on a device with one camera, which it uses for either position', async () => {
    phone.devices = [createDevice()];

    const feed = await renderFeed({position: 'front'});

    expect(feed.getStatus().lens.canFlip).toBe(false);
    expect(getConnection().input.id).toBe('back');
  });

  it('is error when the lenses cannot be listed', async () => {
    phone.getLensDescriptions.mockRejectedValue(new Error('Camera service'));

    expect((await renderFeed()).getStatus()).toEqual({state: 'error'});
  });

  it('is error when no configuration is accepted', async () => {
    phone.session.configure.mockRejectedValue(new Error('Unsupported'));

    expect((await renderFeed()).getStatus()).toEqual({state: 'error'});
  });

  it('is error when the session also fails without frames', async () => {
    const feed = await renderFeed();

    await settle(() => phone.session.emit('error', new Error('Fatal')));
    await settle(() => phone.session.emit('error', new Error('Fatal')));

    expect(feed.getStatus()).toEqual({state: 'error'});
  });

  it('is ready after a remount that follows an error', async () => {
    phone.session.configure
      .mockRejectedValueOnce(new Error('In use'))
      .mockRejectedValueOnce(new Error('In use'));
    const failedFeed = await renderFeed();
    await failedFeed.unmount();

    const feed = await renderFeed({}, failedFeed.camera);

    expect(feed.getStatus().state).toBe('ready');
  });
});

it('reports a missing frame output only after its parent has rendered the status', async () => {
  phone.session.configure.mockRejectedValueOnce(new Error('Unsupported'));
  const {Feed} = createNativeCamera();
  const props = createFeedProps({liveFrame: createLiveFrame()});
  const statesAtError = [];
  const Parent = () => {
    const [status, setStatus] = useState(null);
    return (
      <Feed
        {...props}
        onStatusChange={setStatus}
        onLiveFrameError={() => statesAtError.push(status.state)}
      />
    );
  };

  render(<Parent />);
  await settle();
  await settle();

  expect(statesAtError).toEqual(['ready']);
});
