import { formatAxisValue, getAxisMaximum, getPageBounds } from '../chartScale';

test.each([
  [0, 2],
  [3, 4],
  [5, 6],
  [25, 30],
  [40, 40],
  [161, 200],
  [10_271, 12_000],
])('the axis for a maximum of %d ends at %d', (maxValue, expected) => {
  expect(getAxisMaximum(maxValue)).toBe(expected);
});

test.each([
  [800, '800'],
  [1500, '1.5k'],
  [12_000, '12k'],
])('the axis value %d is labelled %s', (value, expected) => {
  expect(formatAxisValue(value)).toBe(expected);
});

test.each([
  [24, 15, 25],
  [15, 15, 25],
  [14, 5, 15],
  [0, 0, 5],
])(
  'index %d of 25, in pages of 10, is on the page from %d to %d',
  (index, startIndex, endIndex) => {
    expect(getPageBounds(index, { itemCount: 25, pageSize: 10 })).toEqual({ startIndex, endIndex });
  },
);
