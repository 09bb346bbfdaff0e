import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/design';

export interface StepHeadingProps {
  title: string;
  message: string;
}

export function StepHeading({ title, message }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, padding: SPACING.xxs },
});
