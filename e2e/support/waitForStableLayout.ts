import type { Page } from '@playwright/test';

/** Resolves once fonts and pictures have loaded and two frames in a row have changed nothing. */
export function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const mutationObserver = new MutationObserver(() => (stableFrameCount = 0));
    mutationObserver.observe(document.body, { subtree: true, childList: true, attributes: true });

    while (stableFrameCount < 2) {
      stableFrameCount += 1;
      await document.fonts.ready;
      await Promise.allSettled([...document.images].map((image) => image.decode()));
      // The test clock replaces `requestAnimationFrame`; a ResizeObserver reports in a real frame.
      await new Promise((resolve) => {
        new ResizeObserver((_entries, observer) => {
          observer.disconnect();
          // React Native for Web calls `onLayout` from a timer that it starts in that frame.
          setTimeout(resolve);
        }).observe(document.body);
      });
    }
    mutationObserver.disconnect();
  });
}
