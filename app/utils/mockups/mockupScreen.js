// Mockups are laid out in the points of a phone screen and scaled as a whole.
export const SCREEN_WIDTH = 390;
const MIN_SCREEN_HEIGHT = 480;
export const MAX_SCREEN_HEIGHT = 790;
export const STATUS_BAR_HEIGHT = 38;
export const TAB_BAR_HEIGHT = 58;

/** The bottom of the platform's top bar. */
export const CONTENT_TOP = STATUS_BAR_HEIGHT + 44;

/**
 * Fits a mockup into `availableSize`. The screen gives up the placeholder content under
 * `layout.contentBottom` before it shrinks, which keeps the user's picture as large as possible.
 * Returns the scale and the unscaled screen height.
 */
export function fitMockupScreen(layout, availableSize) {
  const minHeight = Math.max(
    layout.contentBottom + TAB_BAR_HEIGHT,
    MIN_SCREEN_HEIGHT,
  );
  const maxHeight = Math.max(minHeight, MAX_SCREEN_HEIGHT);
  const scale = Math.min(
    1,
    availableSize.width / SCREEN_WIDTH,
    availableSize.height / minHeight,
  );
  return { scale, height: Math.min(availableSize.height / scale, maxHeight) };
}
