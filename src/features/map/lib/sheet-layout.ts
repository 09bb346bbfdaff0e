/** Keeps the first card, with a reserved spot's condition, whole above "Go" in large text. */
export const MAX_SHEET_FONT_SCALE = 1.5;

export const SHEET_HANDLE_HEIGHT = 24;

/** The handle and the title. All heights are in points. */
const COLLAPSED_HEIGHT = 64;
/** Keeps the two lowest snap points apart while the content is not measured yet. */
const MIN_EXPANDED_HEIGHT = 96;
/** The title and the first card. */
const MIN_RESTING_HEIGHT = 148;
/** The share of the container in which the map stays visible while the sheet rests. */
const MIN_MAP_SHARE = 0.26;

interface SheetDimensions {
  contentHeight: number;
  /** Between the top of the screen and the sheet's footer. */
  containerHeight: number;
  headerHeight: number;
  statusBarHeight: number;
}

/** Returns the ascending heights that the sheet snaps to. It rests at the second. */
export function getSnapHeights({
  contentHeight,
  containerHeight,
  headerHeight,
  statusBarHeight,
}: SheetDimensions): number[] {
  const expandedHeight = Math.max(
    MIN_EXPANDED_HEIGHT,
    Math.min(SHEET_HANDLE_HEIGHT + contentHeight, containerHeight - statusBarHeight),
  );
  const restingHeight = Math.max(
    MIN_RESTING_HEIGHT,
    Math.round(containerHeight * (1 - MIN_MAP_SHARE)) - headerHeight,
  );
  return restingHeight < expandedHeight
    ? [COLLAPSED_HEIGHT, restingHeight, expandedHeight]
    : [COLLAPSED_HEIGHT, expandedHeight];
}
