import { act, screen, userEvent } from '@testing-library/react-native';
import { translate } from '@/hooks/language/useLanguage';

export const queryAllByType = (hostType: string) =>
  screen.container.queryAll(({ type }) => type === hostType);

export const getAncestors = (element) =>
  element.parent ? [element.parent, ...getAncestors(element.parent)] : [];

/** Presses the last button whose label is the translation of `messageKey`. */
export const pressButton = (messageKey: string, values?: object) =>
  userEvent.press(screen.getAllByRole('button', { name: translate(messageKey, values) }).at(-1));

/** Sends the layout events, because the chart and the photo grid render only once measured. */
export function emitLayout() {
  const layout = { x: 0, y: 0, width: 358, height: 100 };
  const elements = screen.container.queryAll(() => true);
  return act(async () => {
    for (const { props } of elements) props.onContentSizeChange?.(layout.width, layout.height);
    for (const { props } of elements) props.onLayout?.({ nativeEvent: { layout }, persist() {} });
  });
}
