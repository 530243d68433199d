import {getSavingPercent} from './plans';

const MONTHLY = {id: 'monthly', priceAmount: 2.99};
const YEARLY = {id: 'yearly', priceAmount: 17.99};

it('rounds a saving of 49.9% down', () => {
  expect(getSavingPercent(YEARLY, [YEARLY, MONTHLY])).toBe(49);
});

it('claims no saving without a monthly plan to compare with', () => {
  expect(getSavingPercent(YEARLY, [YEARLY])).toBe(0);
});
