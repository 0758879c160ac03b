export const AXIS_SECTION_COUNT = 2;

const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns the smallest axis maximum of at least `maxValue` whose grid lines are round integers. */
export function getAxisMaximum(maxValue: number): number {
  const minStep = Math.max(1, maxValue / AXIS_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).filter(
    Number.isInteger,
  );
  return (steps.find((step) => step >= minStep) ?? 10 * magnitude) * AXIS_SECTION_COUNT;
}

/** 800 → "800"; 1500 → "1.5k" */
export function formatAxisValue(value: number): string {
  return value < 1000 ? String(value) : `${value / 1000}k`;
}

/** Returns the bounds of the page that holds `index`. Pages are counted back from the last item. */
export function getPageBounds(
  index: number,
  { itemCount, pageSize }: { itemCount: number; pageSize: number },
) {
  const endIndex = itemCount - Math.floor((itemCount - 1 - index) / pageSize) * pageSize;
  return { startIndex: Math.max(0, endIndex - pageSize), endIndex };
}
