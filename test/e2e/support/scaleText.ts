/**
 * Runs in the page, and emulates the phone's text size setting. Like React Native, it scales the
 * font size and line height of text and inputs, but not icons or the map's own labels.
 */
export function scaleText(scale: number): void {
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
  const EXEMPT_SELECTOR = '[data-testid="map-credit"], [data-testid="preview-status-bar"]';
  const scaledSizes = new WeakMap<HTMLElement, string>();

  const scaleElements = () => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      const { fontSize, lineHeight, fontFamily } = element.style;
      const isExempt = fontFamily.includes('material') || element.closest(EXEMPT_SELECTOR);
      if (isExempt || !fontSize || scaledSizes.get(element) === fontSize) continue;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight) element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      scaledSizes.set(element, element.style.fontSize);
    }
  };
  new MutationObserver(scaleElements).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}
