import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { getCardStyle } from '@/components/surfaces';
import { SPACING, type Palette } from '@/constants/design';
import { useFormat } from '@/hooks/use-format';
import { useStyles } from '@/hooks/use-theme';

import { IndicativeNotice } from './indicative-notice';
import { SpotConditionBadge, SpotStatusBadge } from './spot-badges';
import { useArrivalSide } from '../hooks/use-arrival-side';
import type { ResolvedSpot } from '../lib/resolve-spot';

interface SpotDetailProps {
  resolvedSpot: ResolvedSpot;
  serverNowMs: number;
  canRoute: boolean;
  /** Says why guidance is unavailable. */
  guidanceBanner: ReactNode;
}

export function SpotDetail({
  resolvedSpot,
  serverNowMs,
  canRoute,
  guidanceBanner,
}: SpotDetailProps) {
  const { spot, segment, status, isStale, confirmedAtMs } = resolvedSpot;
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const styles = useStyles(createStyles);
  const arrivalSide = useArrivalSide(resolvedSpot, canRoute);

  const facts = [
    arrivalSide
      ? {
          label: t(`spots.numberSide.${spot.side}`),
          value: t(`spots.detail.arrival.${arrivalSide}`),
        }
      : { label: t('spots.detail.side'), value: t(`spots.detail.numbers.${spot.side}`) },
    { label: t('spots.detail.type'), value: t(`spots.type.${spot.type}`) },
    { label: t('spots.detail.maxSize'), value: t(`spots.vehicleSize.${spot.maxVehicleSize}`) },
    { label: t('spots.detail.lastUpdate'), value: formatAge(serverNowMs - confirmedAtMs) },
  ];

  return (
    <>
      <View style={styles.header}>
        <AppText variant="title" role="heading" style={styles.title}>
          {segment.streetName}
        </AppText>
        <SpotStatusBadge status={status} />
        <SpotConditionBadge type={spot.type} />
      </View>
      {status === 'taken' && (
        <Banner icon="close-circle" tone="danger" title={t('spots.detail.justTaken')} />
      )}
      {isStale && <Banner icon="time" title={t('common.staleData')} />}
      {spot.type === 'disabled' && (
        <Banner icon="accessibility" tone="accent" title={t('spots.detail.permitNote')} />
      )}
      {guidanceBanner}
      <View style={styles.grid}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </View>
        ))}
      </View>
      <IndicativeNotice />
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
    title: { flexGrow: 1, flexShrink: 1 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
    fact: {
      ...getCardStyle(colors),
      flexGrow: 1,
      flexBasis: '45%',
      paddingHorizontal: SPACING.sm,
      paddingVertical: 10,
      backgroundColor: colors.surfaceRaised,
    },
  });
