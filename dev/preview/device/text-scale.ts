/** react-native-web ignores the system's text size, so the preview applies it as a phone would. */
import { Dimensions, type TextProps } from 'react-native';

import { deviceStore } from './device-store';

/** react-native-web sets `dir` on each outermost Text and on each TextInput. */
const TEXT_SELECTOR =
  '#root [dir="auto"], #root [dir="auto"] span, [aria-modal] [dir="auto"], select';

type Fiber = { return: Fiber | null; memoizedProps: TextProps | null };

/** The scaling props never reach the DOM, so they are read from the element's React ancestors. */
function getMaxScale(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  if (!fiberEntry) throw new Error(`<${element.localName}> has no __reactFiber property`);
  for (let fiber = fiberEntry[1] as Fiber | null; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleLength(length: string, scale: number): string {
  return length === 'normal' ? length : `${parseFloat(length) * scale}px`;
}

function scaleText(): void {
  const { textScale } = deviceStore.getState();
  const elements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR));
  elements.forEach((element) => element.removeAttribute('data-scaled-text'));
  if (textScale === 1) return;

  // Every size is read before any is written, since a nested Text inherits its parent's.
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(textScale, getMaxScale(element));
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, scale));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, scale));
  }
  elements.forEach((element) => element.setAttribute('data-scaled-text', ''));
}

/** Call before the first render, so that the app's Dimensions listeners run after this one. */
export function installTextScale(): void {
  // The first read measures the window again, which would reset a scale applied before it.
  Dimensions.get('window');
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = deviceStore.getState().textScale;
  });

  const observer = new MutationObserver(scaleText);
  deviceStore.subscribe(
    (state) => state.textScale,
    (textScale) => {
      if (textScale === 1) observer.disconnect();
      else observer.observe(document.body, { childList: true, subtree: true });
      scaleText();
      window.visualViewport?.dispatchEvent(new Event('resize'));
    },
    { fireImmediately: true },
  );
}
