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

/** The banner's type is already large, and any growth covers the road ahead. */
const MAX_FONT_SCALE = 1.2;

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
        <AppText
          variant="cardTitle"
          color="onAccent"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

function RouteInstruction({ nextStep, nextStepMeters }: RouteDirections) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { colors } = useTheme();
  const nowLabel = t(nextStep.type === 'arrive' ? 'guidance.here' : 'guidance.now');

  return (
    <Instruction
      arrow={<ManeuverArrow maneuver={nextStep} size={ARROW_SIZE} color={colors.onAccent} />}
      distance={nextStepMeters < NOW_METERS ? nowLabel : formatDistance(nextStepMeters)}
      text={nextStep.streetName || formatAction(t, nextStep)}
      instruction={formatInstruction(t, nextStep)}
    />
  );
}

function StraightLineInstruction({ arrowDegrees, remainingMeters }: StraightLineDirections) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { colors } = useTheme();

  return (
    <Instruction
      arrow={<BearingArrow degrees={arrowDegrees} size={ARROW_SIZE} color={colors.onAccent} />}
      distance={formatDistance(remainingMeters)}
      text={t('guidance.straightLine.title')}
      instruction={t('guidance.straightLine.title')}
    />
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
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.texts}
      >
        {message}
      </AppText>
    </View>
  );
}

function Headline({ directions }: { directions: Directions }) {
  const { t } = useTranslation();
  if (directions.type === 'route') return <RouteInstruction {...directions} />;
  if (directions.type === 'straightLine') return <StraightLineInstruction {...directions} />;
  return <WaitingMessage message={t(`guidance.waiting.${directions.type}`)} />;
}

/** The step that closely follows the next one, or why there is only an arrow. */
function Footer({ directions }: { directions: Directions }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const step = directions.type === 'route' ? directions.followingStep : null;
  if (!step && directions.type !== 'straightLine') return null;

  return (
    <View style={styles.footer}>
      {step && <ManeuverArrow maneuver={step} size={22} color={colors.onAccent} />}
      <AppText
        variant={step ? 'bodyStrong' : 'captionStrong'}
        color="onAccent"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.texts}
      >
        {step
          ? t('guidance.then', { action: toClause(formatAction(t, step)) })
          : t('guidance.straightLine.retrying')}
      </AppText>
    </View>
  );
}

interface ManeuverBannerProps {
  directions: Directions;
  /** Leaves out what the arrival card already says, for a screen that has no room for both. */
  isCondensed: boolean;
}

export function ManeuverBanner({ directions, isCondensed }: ManeuverBannerProps) {
  const styles = useStyles(createStyles);
  const isLastStep = directions.type === 'route' && directions.nextStep.type === 'arrive';
  if (isCondensed && isLastStep) return null;

  return (
    <View style={styles.banner}>
      <Headline directions={directions} />
      {!isCondensed && <Footer directions={directions} />}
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
