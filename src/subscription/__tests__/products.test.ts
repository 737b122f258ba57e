import { buildOffers } from '../products';

function createProduct(period, priceMicros = 1_000_000) {
  return { id: `app.evenbench.pro.${period}`, displayPrice: '$1.00', priceMicros };
}

test('lists the annual offer first', () => {
  const offers = buildOffers([createProduct('monthly'), createProduct('annual')]);

  expect(offers.map(({ period }) => period)).toEqual(['annual', 'monthly']);
});

test.each([
  ['is computed against twelve monthly payments', 2_990_000, 14_990_000, 58],
  ['is rounded down', 1_000_000, 6_010_000, 49],
  ['is exact at a whole percentage', 1_000_000, 9_600_000, 20],
  ['is absent when the plans cost the same', 1_000_000, 12_000_000, undefined],
  ['is absent when the annual plan costs more', 1_000_000, 15_000_000, undefined],
  ['is absent when the monthly price is 0', 0, 15_000_000, undefined],
])('the saving %s', (_rule, monthlyMicros, annualMicros, expectedPercent) => {
  const products = [createProduct('monthly', monthlyMicros), createProduct('annual', annualMicros)];

  expect(buildOffers(products)[0].savingPercent).toBe(expectedPercent);
});

test('claims no saving without a monthly product', () => {
  expect(buildOffers([createProduct('annual')])[0].savingPercent).toBeUndefined();
});

test('ignores an unknown product', () => {
  expect(buildOffers([createProduct('weekly')])).toEqual([]);
});
