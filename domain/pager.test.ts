import {
  clampZoom,
  dragPosition,
  getSwipeTargetIndex,
  getZoomBetweenBars,
  MAX_ZOOM_SCALE,
  NO_ZOOM,
  scaleAboutPoint,
  shouldDismiss,
} from './pager';

const SCREEN = {width: 400, height: 800};
const PICTURE = {width: 400, height: 300};

describe('scaleAboutPoint', () => {
  it('keeps the pixel under the fingers in place', () => {
    const zoom = scaleAboutPoint(NO_ZOOM, 3, {x: 300, y: 350}, SCREEN);

    // That pixel is 100 right of the centre and 50 above it.
    expect(200 + zoom.x + 100 * zoom.scale).toBe(300);
    expect(400 + zoom.y - 50 * zoom.scale).toBe(350);
  });
});

describe('clampZoom', () => {
  it('stops the picture’s edge at the screen’s edge', () => {
    expect(clampZoom({x: 900, y: 0, scale: 2}, PICTURE, SCREEN).x).toBe(200);
  });

  it('centres a side that is shorter than the screen', () => {
    expect(clampZoom({x: 0, y: 90, scale: 2}, PICTURE, SCREEN).y).toBe(0);
  });

  it.each([
    [0.5, 1],
    [50, MAX_ZOOM_SCALE],
  ])('limits scale %d to %d', (scale, expected) => {
    expect(clampZoom({...NO_ZOOM, scale}, PICTURE, SCREEN).scale).toBe(
      expected,
    );
  });
});

describe('getZoomBetweenBars', () => {
  it('shrinks a tall picture, and centres it between the bars', () => {
    const zoom = getZoomBetweenBars(SCREEN, SCREEN, {top: 100, bottom: 300});

    expect(zoom).toEqual({x: 0, y: -100, scale: 0.5});
  });
});

describe('getSwipeTargetIndex', () => {
  it.each([
    ['returns from a short, slow drag', 5, 5.3, 0, 5],
    ['advances past half a page', 5, 5.6, 0, 6],
    ['advances on a short flick', 5, 4.9, -3, 4],
    ['moves one page on a fast flick', 5, 5.9, 20, 6],
    ['stops at the first page', 0, -0.2, -5, 0],
    ['stops at the last page', 9, 9.2, 5, 9],
  ])('%s', (_title, startIndex, position, velocity, expected) => {
    expect(getSwipeTargetIndex(startIndex, position, velocity, 10)).toBe(
      expected,
    );
  });
});

describe('dragPosition', () => {
  it('resists only past the last page', () => {
    expect(dragPosition(8, 0.5, 10)).toBe(8.5);
    expect(dragPosition(9, 0.5, 10)).toBeLessThan(9.25);
  });
});

describe('shouldDismiss', () => {
  it.each([
    [200, 0, true],
    [40, 1000, true],
    [40, 0, false],
    [200, -1000, false],
  ])('after %i pt at %i pt/s is %s', (distance, velocity, expected) => {
    expect(shouldDismiss(distance, velocity)).toBe(expected);
  });
});
