import {fireEvent, screen} from '@testing-library/react-native';
import {renderFeed, settle} from '../../test/support/nativeCamera';
import {createDevice, phone} from '../../test/support/visionCameraMock';

const layOutFeed = (width, height) =>
  fireEvent(screen.getByTestId('camera-feed'), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width, height}},
  });

describe('exposure', () => {
  it('failure case 6: sends index 12 for +2 EV in steps of 1/6 EV', async () => {
    phone.devices = [
      createDevice({
        minExposureBias: -12,
        maxExposureBias: 12,
        exposureStepEv: 1 / 6,
      }),
    ];
    const {controls} = await renderFeed();

    controls.setExposureEv(2);

    expect(phone.session.controller.setExposureBias).toHaveBeenLastCalledWith(
      12,
    );
  });

  it('is sent in EV on iOS', async () => {
    const {controls} = await renderFeed();

    controls.setExposureEv(-1.5);

    expect(phone.session.controller.setExposureBias).toHaveBeenLastCalledWith(
      -1.5,
    );
  });

  it('is sent again after a reconfiguration', async () => {
    const feed = await renderFeed();
    feed.controls.setExposureEv(1);
    phone.session.controller.setExposureBias.mockClear();

    await feed.update({mode: 'video'});

    expect(phone.session.controller.setExposureBias).toHaveBeenCalledWith(1);
  });

  it('is not sent to a lens without exposure bias', async () => {
    phone.devices = [createDevice({supportsExposureBias: false})];
    const {controls} = await renderFeed();

    controls.setExposureEv(1);

    expect(phone.session.controller.setExposureBias).not.toHaveBeenCalled();
  });
});

describe('the torch', () => {
  it.each([
    [true, 'on'],
    [false, 'off'],
  ])('follows isTorchOn %s', async (isTorchOn, expectedMode) => {
    const feed = await renderFeed({mode: 'video', isTorchOn: !isTorchOn});

    await feed.update({isTorchOn});

    expect(phone.session.controller.setTorchMode).toHaveBeenLastCalledWith(
      expectedMode,
    );
  });

  it('is switched on again when the camera reopens', async () => {
    await renderFeed({mode: 'video', isTorchOn: true});
    phone.session.controller.setTorchMode.mockClear();

    await settle(() => phone.session.emit('started'));

    expect(phone.session.controller.setTorchMode).toHaveBeenCalledWith('on');
  });

  it('is not requested from a front camera without one', async () => {
    await renderFeed({position: 'front', mode: 'video', isTorchOn: true});

    expect(phone.session.controller.setTorchMode).not.toHaveBeenCalled();
  });
});

describe('focus', () => {
  it.each([
    ['back', {}, [360, 480], {viewX: 90, viewY: 120}],
    ['front', {position: 'front'}, [360, 480], {viewX: 90, viewY: 120}],
    ['video', {mode: 'video'}, [360, 640], {viewX: 90, viewY: 160}],
    ['magnified', {focalMm: 135}, [1620, 2160], {viewX: 405, viewY: 540}],
  ])(
    'failure case 7: meters at the tapped point of the %s view',
    async (_name, props, [width, height], expectedPoint) => {
      const {controls} = await renderFeed(props);
      layOutFeed(width, height);

      controls.focusAt({x: 0.25, y: 0.25});

      expect(phone.session.controller.focusTo.mock.lastCall[0]).toEqual(
        expectedPoint,
      );
    },
  );

  it.each([
    ['back', ['AF', 'AE']],
    ['front', ['AE']],
  ])('uses only the modes of the %s camera: %j', async (position, modes) => {
    const {controls} = await renderFeed({position});
    layOutFeed(360, 480);

    controls.focusAt({x: 0.5, y: 0.5});

    expect(phone.session.controller.focusTo.mock.lastCall[1]).toEqual({modes});
  });

  it('is not requested from a lens without metering', async () => {
    phone.devices = [
      createDevice({
        supportsFocusMetering: false,
        supportsExposureMetering: false,
      }),
    ];
    const {controls} = await renderFeed();
    layOutFeed(360, 480);

    controls.focusAt({x: 0.5, y: 0.5});

    expect(phone.session.controller.focusTo).not.toHaveBeenCalled();
  });
});
