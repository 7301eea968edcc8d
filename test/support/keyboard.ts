import { expect, type Locator, type Page } from '@playwright/test';

const MAX_TAB_PRESS_COUNT = 80;

const hasFocus = (target: Locator) => target.evaluate((element) => element.matches(':focus'));

/** Buttons show focus with an outline, and fields with the border of their parent element. */
const readFocusIndicator = (target: Locator) =>
  target.evaluate((element) => ({
    outlineStyle: element.matches('input, textarea, select')
      ? null
      : getComputedStyle(element).outlineStyle,
    parentBorderColor: getComputedStyle(element.parentElement ?? element).borderColor,
  }));

/** Presses Tab until `target`, which must not have focus yet, has it and shows it. */
async function tabToControl(target: Locator): Promise<void> {
  const unfocusedIndicator = await readFocusIndicator(target);
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    await target.page().keyboard.press('Tab');
    if (await hasFocus(target)) break;
  }
  await expect(target).toBeFocused();
  await expect.poll(() => readFocusIndicator(target)).not.toEqual(unfocusedIndicator);
}

export async function tabAndPress(target: Locator, key = 'Enter'): Promise<void> {
  await tabToControl(target);
  await target.page().keyboard.press(key);
}

export async function tabAndType(target: Locator, text: string): Promise<void> {
  await tabToControl(target);
  await target.page().keyboard.type(text);
}

/** Presses `key` `pressCount` times, and returns the text of focused elements matching `selector`. */
export async function findTabStops(
  page: Page,
  { key = 'Tab', pressCount, selector }: { key?: string; pressCount: number; selector: string },
): Promise<string[]> {
  const texts: string[] = [];
  for (let index = 0; index < pressCount; index++) {
    await page.keyboard.press(key);
    texts.push(...(await page.locator(`${selector}:focus`).allTextContents()));
  }
  return texts;
}
