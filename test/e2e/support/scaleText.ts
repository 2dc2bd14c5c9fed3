/**
 * Runs in the page, and emulates the phone's text size setting. Like React Native, it scales the
 * font size and line height of text and inputs, within the limit that each one's props set.
 */
export function scaleText(scale: number): void {
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
  const EXEMPT_SELECTOR = '[data-testid="map-credit"], [data-testid="preview-status-bar"]';
  const scaledSizes = new WeakMap<HTMLElement, string>();

  // The browser's Text ignores these props, so they are read from the element's React fiber.
  const getElementScale = (element: HTMLElement): number => {
    const [, elementFiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
    for (let fiber = elementFiber; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  };

  const scaleElements = () => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      const { fontSize, lineHeight } = element.style;
      if (element.closest(EXEMPT_SELECTOR) || !fontSize || scaledSizes.get(element) === fontSize)
        continue;
      const elementScale = getElementScale(element);
      element.style.fontSize = `${parseFloat(fontSize) * elementScale}px`;
      if (lineHeight) element.style.lineHeight = `${parseFloat(lineHeight) * elementScale}px`;
      scaledSizes.set(element, element.style.fontSize);
    }
  };
  new MutationObserver(scaleElements).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}
