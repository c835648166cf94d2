import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from React's tree. */
function getMaxFontScale(element: Element): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$')) ?? '';
  for (let fiber: Fiber | null = Reflect.get(element, fiberKey); fiber; fiber = fiber.return) {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false) return 1;
    if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Enlarges text as a phone's text size setting does. Call it before the first render. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

  function scaleText(): void {
    const selector =
      ':is(div[dir=auto], span[class], [role=heading], input, textarea):not([data-font-scale])';
    for (const element of Array.from(document.querySelectorAll<HTMLElement>(selector))) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.fontScale = String(scale);
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    }
  }
  new MutationObserver(scaleText).observe(document.body, { childList: true, subtree: true });
}
