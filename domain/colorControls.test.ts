import {
  applyTint,
  getKnobTurn,
  getTintAtOffset,
  getWheelOffset,
  NEUTRAL_TINT,
  reachesIntensityStep,
} from './colorControls';

describe('the knob', () => {
  it('gains a third of its range in a clockwise quarter turn', () => {
    expect(getKnobTurn({x: 0, y: -50}, {x: 50, y: 0})).toBeCloseTo(100 / 3);
  });

  it('does not jump where the angle wraps', () => {
    expect(getKnobTurn({x: -50, y: 1}, {x: -50, y: -1})).toBeCloseTo(0.85);
  });

  it.each([
    [69, 70, true],
    [71, 70, true],
    [68, 73, true],
    [70, 71, false],
    [70, 69, false],
  ])('from %i to %i reaches a step: %s', (previous, next, expected) => {
    expect(reachesIntensityStep(previous, next)).toBe(expected);
  });
});

describe('a wheel', () => {
  it('places the puck where the tint was picked', () => {
    const offset = getWheelOffset(getTintAtOffset({x: -30, y: 40}, 100), 100);

    expect([offset.x, offset.y].map(Math.round)).toEqual([-30, 40]);
  });

  it('limits the amount to 100 outside its edge', () => {
    expect(getTintAtOffset({x: 0, y: -300}, 50)).toEqual({
      hue: 90,
      amount: 100,
    });
  });

  it('snaps to neutral near its center', () => {
    expect(getTintAtOffset({x: 1, y: 1}, 50).amount).toBe(0);
  });

  it('clears the grade when its last tint is removed', () => {
    const grade = applyTint(null, 'mid', {hue: 30, amount: 40});

    expect(applyTint(grade, 'mid', NEUTRAL_TINT)).toBeNull();
  });
});
