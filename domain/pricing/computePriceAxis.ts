const TARGET_SECTION_COUNT = 4;
const STEP_MULTIPLES = [1, 2, 5];
/** Padding on each side, relative to the highest price. Keeps small changes from looking steep. */
const PADDING_RATIO = 0.02;

/** Returns an axis with round steps that contains all `prices`, which must not be empty. */
export function computePriceAxis(prices: number[]) {
  const padding = Math.max(...prices) * PADDING_RATIO;
  const lowerBound = Math.max(0, Math.min(...prices) - padding);
  const upperBound = Math.max(...prices) + padding;
  const minStep = (upperBound - lowerBound) / TARGET_SECTION_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiple = STEP_MULTIPLES.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  const stepIls = multiple * magnitude;
  const minIls = Math.floor(lowerBound / stepIls) * stepIls;
  return { minIls, stepIls, sectionCount: Math.ceil((upperBound - minIls) / stepIls) };
}
