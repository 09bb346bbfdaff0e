import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFloatingStyle } from '@/components/surfaces';
import { RADIUS, SPACING, type Palette } from '@/constants/design';
import { useLayoutHeight } from '@/hooks/use-layout-height';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { getSnapHeights, SHEET_HANDLE_HEIGHT } from '../lib/sheet-layout';

const RESTING_INDEX = 1;

export interface SheetLayoutProps {
  headerHeight: number;
  /** Reports how much of the map the sheet and its footer cover at rest or collapsed. */
  onCoveredHeightChange: (height: number) => void;
}

interface MapSheetProps extends SheetLayoutProps {
  /** Floats above the sheet and moves with it. */
  controls?: ReactNode;
  /** Stays below the sheet at every height. */
  footer: ReactNode;
  children: ReactNode;
}

export function MapSheet({
  headerHeight,
  controls,
  footer,
  onCoveredHeightChange,
  children,
}: MapSheetProps) {
  const styles = useStyles(createStyles);
  const statusBarHeight = useSafeAreaInsets().top;
  const [containerHeight, handleContainerLayout] = useLayoutHeight();
  const [contentHeight, handleContentLayout] = useLayoutHeight();
  const [footerHeight, handleFooterLayout] = useLayoutHeight();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const sheetTop = useSharedValue(0);

  const snapHeights = getSnapHeights({
    contentHeight,
    containerHeight,
    headerHeight,
    statusBarHeight,
  });
  const sheetHeight = snapHeights[isCollapsed ? 0 : RESTING_INDEX] ?? 0;
  const isContentCut = SHEET_HANDLE_HEIGHT + contentHeight > sheetHeight;

  useEffect(
    () => onCoveredHeightChange(sheetHeight + footerHeight),
    [footerHeight, onCoveredHeightChange, sheetHeight],
  );

  const controlsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get() - containerHeight, -sheetHeight) }],
  }));

  return (
    <View style={styles.overlay}>
      <View style={styles.container} onLayout={handleContainerLayout}>
        <Animated.View style={[styles.controls, controlsStyle]}>{controls}</Animated.View>
        {/* Without a height, as on a hidden screen, the sheet would snap to its lowest point. */}
        {containerHeight > 0 && (
          <BottomSheet
            index={RESTING_INDEX}
            snapPoints={snapHeights}
            enableDynamicSizing={false}
            animatedPosition={sheetTop}
            onChange={(index) => setIsCollapsed(index === 0)}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
            // By default the sheet is one adjustable element, which hides its content from VoiceOver.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
          >
            <BottomSheetScrollView tabIndex={0}>
              <View style={styles.content} onLayout={handleContentLayout}>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        )}
      </View>
      <View
        style={joinStyles(styles, 'footer', { dividedFooter: isContentCut })}
        onLayout={handleFooterLayout}
      >
        {footer}
      </View>
    </View>
  );
}

function SheetHandle() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
    container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    controls: { pointerEvents: 'box-none' },
    background: {
      ...getFloatingStyle(colors),
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      marginHorizontal: -1,
      borderBottomWidth: 0,
    },
    handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    handleBar: {
      width: 36,
      height: 5,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.borderStrong,
    },
    content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.xxs },
    footer: {
      flexDirection: 'row',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.md,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.sm,
      backgroundColor: colors.surface,
      borderTopWidth: 1,
      borderTopColor: colors.surface,
    },
    dividedFooter: { borderTopColor: colors.border },
  });
