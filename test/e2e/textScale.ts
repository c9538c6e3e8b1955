/**
 * Runs in the page. react-native-web has no system text size and drops `allowFontScaling` and
 * `maxFontSizeMultiplier`, so this reads both from each text element's React component.
 */
export function emulateTextScale(scale: number) {
  function getMaxScale(element: any): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    let fiber = fiberKey && element[fiberKey].return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  new MutationObserver(() => {
    const selector = ":is([dir=auto], input, textarea):not([style*=text-size-adjust])";
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const percent = 100 * Math.min(scale, getMaxScale(element));
      element.style.setProperty("text-size-adjust", `${percent}%`);
    }
  }).observe(document, { childList: true, subtree: true });
}
