import type { ComponentProps } from 'react';

import { AppText } from '@/components/app-text';

/** Controls over the map cannot scroll, so their text grows less and leaves the map visible. */
const MAX_OVERLAY_FONT_SCALE = 1.3;

export function OverlayText(props: ComponentProps<typeof AppText>) {
  return (
    <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE} {...props} />
  );
}
