import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { getCardStyle } from '@/components/surfaces';
import { RADIUS, SPACING, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

import { DestinationRow } from './destination-row';
import type { SavedDestination } from '../lib/saved-destination';

/** In points: longer than a slip of the thumb while scrolling, and within its reach. */
const DELETE_SWIPE_DISTANCE = 120;

interface SavedCardProps {
  destination: SavedDestination;
  onRename: () => void;
  onParkNearby: () => void;
  /** Resolves when the deletion has succeeded or failed. */
  onDelete: () => Promise<void>;
}

export function SavedCard({ destination, onRename, onParkNearby, onDelete }: SavedCardProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The buttons move with the card, so a swipe also ends on the one where it began.
  const [isSwiping, setIsSwiping] = useState(false);
  const deleteLabel = t('destinations.saved.delete');

  async function handleSwipe() {
    await onDelete();
    // If the deletion failed, the card slides back.
    swipeableRef.current?.close();
  }

  const renderDeleteBackground = () => (
    <View aria-hidden style={styles.deleteBackground}>
      <Icon name="trash" size={22} color="surface" />
      <AppText variant="captionStrong" color="surface">
        {deleteLabel}
      </AppText>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteBackground}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={handleSwipe}
      onSwipeableClose={() => setIsSwiping(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      <DestinationRow
        destination={destination}
        icon="star"
        tone="accent"
        trailing={<Icon name="create-outline" color="textSecondary" />}
        accessibilityHint={t('destinations.saved.renameHint')}
        accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={() => !isSwiping && onRename()}
      />
      <View style={styles.footer}>
        <Button
          label={t('destinations.saved.parkNearby')}
          aria-label={t('destinations.saved.parkNear', { label: destination.label })}
          icon="navigate"
          variant="plain"
          onPress={() => !isSwiping && onParkNearby()}
        />
      </View>
    </Swipeable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    container: { marginBottom: SPACING.sm, borderRadius: RADIUS.card },
    card: { ...getCardStyle(colors), overflow: 'hidden' },
    footer: {
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    deleteBackground: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: SPACING.xs,
      paddingRight: SPACING.lg,
      backgroundColor: colors.danger,
    },
  });
