import { render, screen } from '@testing-library/react-native';
import { I18nManager, StyleSheet } from 'react-native';
import { PriceLine } from './PriceLine';

const series = [
  { month: '2026-01', salesCount: 3, avgPriceIls: 41_000 },
  { month: '2026-02', salesCount: 3, avgPriceIls: 44_000 },
];

/** Multiplies the `scaleX` transforms of `element` and its ancestors. */
function getEffectiveScaleX(element) {
  if (!element) return 1;
  const scaleX = StyleSheet.flatten(element.props?.style)?.transform?.[0]?.scaleX ?? 1;
  return scaleX * getEffectiveScaleX(element.parent);
}

afterEach(() => jest.restoreAllMocks());

test.each([false, true])('time runs left to right when isRTL is %s', async (isRTL) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);
  await render(
    <PriceLine series={series} minIls={40_000} maxIls={45_000} width={300} height={180} />,
  );
  const [path] = screen.container.queryAll(({ type }) => type === 'RNSVGPath');
  expect(path).toBeDefined();
  expect(getEffectiveScaleX(path)).toBe(1);
});
