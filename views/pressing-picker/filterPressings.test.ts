import {filterPressings} from './filterPressings';

const PRESSINGS = [
  {
    releaseId: 1,
    year: 2012,
    country: 'Europe',
    format: 'LP, Reissue',
    label: 'Parlophone',
    catalogNo: 'PCS 7009',
  },
  {
    releaseId: 2,
    year: null,
    country: 'France',
    format: 'LP',
    label: 'Odeon',
    catalogNo: 'SLSO 105',
  },
  {
    releaseId: 3,
    year: 1966,
    country: 'UK',
    format: 'LP',
    label: 'Parlophone',
    catalogNo: 'PCS 7009',
  },
];

it.each([
  ['', [3, 1, 2]],
  ['uk', [3]],
  ['parlophone 2012', [1]],
  ['pcs7009', [3, 1]],
  ['japan', []],
])('filters by "%s", oldest first', (filter, expectedReleaseIds) => {
  expect(
    filterPressings(PRESSINGS, filter).map(pressing => pressing.releaseId),
  ).toEqual(expectedReleaseIds);
});
