import {getConnection, renderFeed} from '../../test/support/nativeCamera';
import {
  createDevice,
  createTelephotoDevice,
  FRONT_DEVICE,
  phone,
} from '../../test/support/visionCameraMock';

const MAIN = createDevice();
const ULTRA_WIDE = createDevice({
  id: 'ultra-wide',
  type: 'ultra-wide-angle',
  equivalentFocalMm: 13,
});

// iOS lists each physical camera and the virtual devices that combine them.
// Android lists a logical camera, and only sometimes its physical cameras.
const BACK_DEVICES = {
  'iOS, one lens': [MAIN],
  'iOS, two lenses': [
    MAIN,
    createTelephotoDevice(51.6),
    createDevice({id: 'dual', type: 'dual'}),
  ],
  'iOS, three lenses': [
    MAIN,
    ULTRA_WIDE,
    createTelephotoDevice(77),
    createDevice({id: 'triple', type: 'triple'}),
  ],
  'Android, one lens': [MAIN],
  'Android, two lenses with a depth sensor': [MAIN, createTelephotoDevice(28)],
  'Android, two lenses with unknown optics': [
    MAIN,
    createTelephotoDevice(null),
  ],
  'Android, three lenses in a logical camera': [createDevice({type: 'triple'})],
  'Android, three listed lenses': [
    MAIN,
    ULTRA_WIDE,
    createTelephotoDevice(125),
  ],
};

it.each([
  ['iOS, one lens', [24, 24, 24, 24, 24, 24]],
  ['iOS, two lenses', [24, 24, 24, 52, 24, 24]],
  ['iOS, three lenses', [24, 24, 24, 24, 77, 24]],
  ['Android, one lens', [24, 24, 24, 24, 24, 24]],
  ['Android, two lenses with a depth sensor', [24, 24, 24, 24, 24, 24]],
  ['Android, two lenses with unknown optics', [24, 24, 24, 24, 24, 24]],
  ['Android, three lenses in a logical camera', [24, 24, 24, 24, 24, 24]],
  ['Android, three listed lenses', [24, 24, 24, 24, 24, 125]],
])(
  '%s: shoots the six focal lengths with lenses of %j mm',
  async (name, expectedLensesMm) => {
    phone.devices = BACK_DEVICES[name];
    const feed = await renderFeed();

    const lensesMm = [];
    for (const focalMm of [24, 28, 35, 50, 85, 135]) {
      await feed.update({focalMm});
      lensesMm.push(feed.getStatus().lens.lensFocalMm);
    }

    expect(lensesMm).toEqual(expectedLensesMm);
  },
);

it('connects the telephoto camera when it matches', async () => {
  phone.devices = [MAIN, createTelephotoDevice(77)];

  await renderFeed({focalMm: 85});

  expect(getConnection().input.id).toBe('telephoto-77');
});

it('keeps the front camera at a length that the telephoto lens matches', async () => {
  phone.devices = [MAIN, createTelephotoDevice(77), FRONT_DEVICE];

  await renderFeed({focalMm: 85, position: 'front'});

  expect(getConnection().input.id).toBe('front');
});
