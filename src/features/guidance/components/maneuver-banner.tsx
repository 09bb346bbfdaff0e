import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { RADIUS, SPACING, type Palette } from '@/constants/design';
import { useFormat } from '@/hooks/use-format';
import { useStyles, useTheme } from '@/hooks/use-theme';

import { BearingArrow, ManeuverArrow } from './maneuver-arrow';
import {
  NOW_METERS,
  type Directions,
  type RouteDirections,
  type StraightLineDirections,
} from '../lib/directions';
import { formatAction, formatInstruction, toClause } from '../lib/sentences';

const ARROW_SIZE = 60;

interface InstructionProps {
  arrow: ReactNode;
  distance: string;
  text: string;
  /** What the arrow and the text mean together, for screen readers. */
  instruction: string;
}

function Instruction({ arrow, distance, text, instruction }: InstructionProps) {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="group" aria-label={`${distance}, ${instruction}`} style={styles.row}>
      {arrow}
      <View style={styles.texts}>
        <AppText variant="display" color="onAccent" isTabular numberOfLines={1}>
          {distance}
        </AppText>
        <AppText variant="cardTitle" color="onAccent" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

function RouteInstruction({ nextStep, nextStepMeters, followingStep }: RouteDirections) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const nowLabel = t(nextStep.type === 'arrive' ? 'guidance.here' : 'guidance.now');

  return (
    <>
      <Instruction
        arrow={<ManeuverArrow maneuver={nextStep} size={ARROW_SIZE} color={colors.onAccent} />}
        distance={nextStepMeters < NOW_METERS ? nowLabel : formatDistance(nextStepMeters)}
        text={nextStep.streetName || formatAction(t, nextStep)}
        instruction={formatInstruction(t, nextStep)}
      />
      {followingStep && (
        <View style={styles.footer}>
          <ManeuverArrow maneuver={followingStep} size={22} color={colors.onAccent} />
          <AppText
            variant="bodyStrong"
            color="onAccent"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.texts}
          >
            {t('guidance.then', { action: toClause(formatAction(t, followingStep)) })}
          </AppText>
        </View>
      )}
    </>
  );
}

function StraightLineInstruction({ arrowDegrees, remainingMeters }: StraightLineDirections) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <>
      <Instruction
        arrow={<BearingArrow degrees={arrowDegrees} size={ARROW_SIZE} color={colors.onAccent} />}
        distance={formatDistance(remainingMeters)}
        text={t('guidance.straightLine.title')}
        instruction={t('guidance.straightLine.title')}
      />
      <View style={styles.footer}>
        <AppText
          variant="captionStrong"
          color="onAccent"
          maxFontSizeMultiplier={1.2}
          style={styles.texts}
        >
          {t('guidance.straightLine.retrying')}
        </AppText>
      </View>
    </>
  );
}

function WaitingMessage({ message }: { message: string }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View role="status" style={styles.row}>
      <ActivityIndicator size="large" color={colors.onAccent} style={styles.spinner} aria-hidden />
      <AppText
        variant="cardTitle"
        color="onAccent"
        maxFontSizeMultiplier={1.2}
        style={styles.texts}
      >
        {message}
      </AppText>
    </View>
  );
}

export function ManeuverBanner({ directions }: { directions: Directions }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.banner}>
      {directions.type === 'route' ? (
        <RouteInstruction {...directions} />
      ) : directions.type === 'straightLine' ? (
        <StraightLineInstruction {...directions} />
      ) : (
        <WaitingMessage message={t(`guidance.waiting.${directions.type}`)} />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    banner: {
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.accent,
      boxShadow: colors.floatingShadow,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: 96,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    texts: { flex: 1 },
    spinner: { width: ARROW_SIZE },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderBottomLeftRadius: RADIUS.sheet,
      borderBottomRightRadius: RADIUS.sheet,
      // Darkens the accent, whichever the theme.
      backgroundColor: 'rgba(0, 0, 0, 0.2)',
    },
  });
