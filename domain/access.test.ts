import {
  createUnlock,
  getNextExpiryMs,
  isEntitlementValid,
  normalizeUnlock,
  restrictToFreeTier,
} from './access';
import {NEUTRAL_COLOR} from './color';

const NOON_MS = Date.parse('2027-01-10T12:00:00Z');

describe('an unlock granted at 12:00', () => {
  const unlock = createUnlock(NOON_MS);

  it('is valid until just before 12:30', () => {
    expect(
      normalizeUnlock(unlock, Date.parse('2027-01-10T12:29:59.999Z')),
    ).toBe(unlock);
  });

  it('has expired at 12:30', () => {
    expect(
      normalizeUnlock(unlock, Date.parse('2027-01-10T12:30:00Z')),
    ).toBeNull();
  });

  it('has 30 minutes left after the clock is set back a day', () => {
    const normalized = normalizeUnlock(
      unlock,
      Date.parse('2027-01-09T12:00:00Z'),
    );

    expect(normalized.expiresAt).toBe('2027-01-09T12:30:00.000Z');
  });
});

describe('a cached entitlement that expires on 10 January', () => {
  const entitlement = {active: true, expiresAt: '2027-01-10T12:00:00Z'};

  it('is trusted until just before 3 days later', () => {
    expect(
      isEntitlementValid(entitlement, Date.parse('2027-01-13T11:59:59.999Z')),
    ).toBe(true);
  });

  it('is not trusted 3 days later', () => {
    expect(
      isEntitlementValid(entitlement, Date.parse('2027-01-13T12:00:00Z')),
    ).toBe(false);
  });

  it('has no grace period once the store reports it inactive', () => {
    expect(isEntitlementValid({...entitlement, active: false}, NOON_MS)).toBe(
      false,
    );
  });

  it('next changes access when its grace period ends', () => {
    expect(getNextExpiryMs(null, entitlement, NOON_MS)).toBe(
      Date.parse('2027-01-13T12:00:00Z'),
    );
  });
});

describe('restrictToFreeTier', () => {
  const FREE_SETTINGS = {
    focalMm: 28,
    color: {moodId: 'warmFilm', moodIntensity: 70, grade: null},
    hasWatermark: false,
  };

  it('keeps free choices', () => {
    expect(restrictToFreeTier(FREE_SETTINGS)).toEqual(FREE_SETTINGS);
  });

  it('replaces an advanced focal length with 35 mm', () => {
    expect(restrictToFreeTier({...FREE_SETTINGS, focalMm: 85}).focalMm).toBe(
      35,
    );
  });

  it('replaces an advanced mood with neutral Natural', () => {
    const color = {moodId: 'faded', moodIntensity: 70, grade: null};

    expect(restrictToFreeTier({...FREE_SETTINGS, color}).color).toEqual(
      NEUTRAL_COLOR,
    );
  });

  it('removes the grade and keeps a free mood', () => {
    const tint = {hue: 200, amount: 40};
    const color = {
      ...FREE_SETTINGS.color,
      grade: {shadow: tint, mid: tint, highlight: tint},
    };

    expect(restrictToFreeTier({...FREE_SETTINGS, color})).toEqual(
      FREE_SETTINGS,
    );
  });

  it('removes the watermark', () => {
    expect(restrictToFreeTier({...FREE_SETTINGS, hasWatermark: true})).toEqual(
      FREE_SETTINGS,
    );
  });
});
