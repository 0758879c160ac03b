export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** For an even number of `values`, returns the greater of the middle two. */
export function computeMedian(values: readonly number[]): number {
  return (
    values.slice().sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN
  );
}
