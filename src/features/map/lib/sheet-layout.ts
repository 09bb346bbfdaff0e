export const SHEET_HANDLE_HEIGHT = 24;

/** The handle and the title. All heights are in points. */
const COLLAPSED_HEIGHT = 64;
/** The title and the first card. */
const MIN_RESTING_HEIGHT = 148;
/** The map that stays visible above the sheet at rest. */
const MIN_MAP_HEIGHT = 150;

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
    COLLAPSED_HEIGHT + 1,
    Math.min(SHEET_HANDLE_HEIGHT + contentHeight, containerHeight - statusBarHeight),
  );
  const restingHeight = Math.max(
    MIN_RESTING_HEIGHT,
    containerHeight - headerHeight - MIN_MAP_HEIGHT,
  );
  return restingHeight < expandedHeight
    ? [COLLAPSED_HEIGHT, restingHeight, expandedHeight]
    : [COLLAPSED_HEIGHT, expandedHeight];
}
