import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SpotStatus } from '@/api/types';
import { AppText } from '@/components/app-text';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import type { Tone } from '@/components/tones';
import { SPACING } from '@/constants/design';
import { SpotStatusBadge } from '@/features/spots/components/spot-badges';

import { useIsCompact } from '../hooks/use-is-compact';
import type { GuidanceSession } from '../lib/session';
import { canPark } from '../lib/session-reducer';
import { dispatchSessionEvent } from '../store';
import { ButtonRow, MAX_DETAIL_FONT_SCALE, Panel, PanelButton } from './panel';
import { AlternativeButton, CancelButton, ParkedButton } from './session-buttons';

interface PromptMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  children?: ReactNode;
}

function PromptMessage({ icon, tone, title, detail, children }: PromptMessageProps) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.message}>
      {!isCompact && <IconTile icon={icon} tone={tone} size={48} />}
      <View style={styles.texts}>
        <AppText variant="cardTitle" role="heading" maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}>
          {title}
        </AppText>
        <View style={styles.detail}>
          {children}
          <AppText
            color="textSecondary"
            maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
            style={styles.detailText}
          >
            {detail}
          </AppText>
        </View>
      </View>
    </View>
  );
}

/** Under a question, a bare "Cancel" would read as "no", so its label says what it ends. */
function DismissRow() {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <CancelButton label={t('guidance.cancelTrip')} />
      <PanelButton
        label={t('guidance.keepGoing')}
        variant="secondary"
        onPress={() => dispatchSessionEvent({ type: 'promptDismissed' })}
      />
    </ButtonRow>
  );
}

/** A panel rather than a dialog, so that the map and the next maneuver stay visible. */
export function TakenPrompt({ session }: { session: GuidanceSession }) {
  const { t } = useTranslation();
  // At the spot, the car that took it can be the driver's own.
  const hasArrived = session.state === 'arrived';

  return (
    <Panel
      actions={
        <>
          <AlternativeButton label={t('guidance.taken.accept')} variant="primary" />
          {canPark(session) && <ParkedButton variant="secondary" />}
          <DismissRow />
        </>
      }
    >
      <PromptMessage
        icon="close-circle"
        tone="danger"
        title={t('guidance.taken.title')}
        detail={hasArrived ? t('guidance.taken.ownCar') : session.target.segment.streetName}
      >
        {!hasArrived && <SpotStatusBadge status="taken" />}
      </PromptMessage>
    </Panel>
  );
}

interface NoAlternativePromptProps {
  session: GuidanceSession;
  status: SpotStatus;
}

export function NoAlternativePrompt({ session, status }: NoAlternativePromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPreferences() {
    dispatchSessionEvent({ type: 'promptDismissed' });
    navigation.navigate('GuidancePreferences');
  }

  return (
    <Panel
      actions={
        <>
          <ButtonRow>
            <PanelButton label={t('common.tabs.Preferences')} onPress={openPreferences} />
            <AlternativeButton variant="secondary" />
          </ButtonRow>
          {canPark(session) && <ParkedButton variant="secondary" />}
          <DismissRow />
        </>
      }
    >
      <PromptMessage
        icon="search"
        tone="warning"
        title={t('spots.noCandidate')}
        detail={session.target.segment.streetName}
      >
        <SpotStatusBadge status={status} />
      </PromptMessage>
    </Panel>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xxs },
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  detailText: { flex: 1 },
});
