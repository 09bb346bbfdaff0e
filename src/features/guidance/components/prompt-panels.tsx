import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import type { Tone } from '@/components/tones';
import { SPACING } from '@/constants/design';

import type { GuidanceSession } from '../lib/session';
import { dispatchSessionEvent } from '../store';
import { MAX_DETAIL_FONT_SCALE, Panel, PanelButton } from './panel';
import { AlternativeButton, ParkedButton } from './session-buttons';

interface PromptMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

function PromptMessage({ icon, tone, title, detail }: PromptMessageProps) {
  return (
    <View style={styles.message}>
      <IconTile icon={icon} tone={tone} size={48} />
      <View style={styles.texts}>
        <AppText variant="cardTitle" role="heading" maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}>
          {title}
        </AppText>
        <AppText color="textSecondary" maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

function DismissButton() {
  const { t } = useTranslation();
  return (
    <PanelButton
      label={t('guidance.keepGoing')}
      variant="secondary"
      onPress={() => dispatchSessionEvent({ type: 'promptDismissed' })}
    />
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
          <AlternativeButton label={t('guidance.taken.accept')} variant="primary" isFullWidth />
          <DismissButton />
          {hasArrived && <ParkedButton variant="secondary" />}
        </>
      }
    >
      <PromptMessage
        icon="close-circle"
        tone="danger"
        title={t('guidance.taken.title')}
        detail={hasArrived ? t('guidance.taken.ownCar') : session.target.segment.streetName}
      />
    </Panel>
  );
}

export function NoAlternativePrompt({ session }: { session: GuidanceSession }) {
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
          <PanelButton
            label={t('guidance.noAlternative.openPreferences')}
            icon="options-outline"
            isFullWidth
            onPress={openPreferences}
          />
          <DismissButton />
          <AlternativeButton variant="secondary" />
        </>
      }
    >
      <PromptMessage
        icon="search"
        tone="warning"
        title={t('spots.noCandidate')}
        detail={t('guidance.noAlternative.detail', { street: session.target.segment.streetName })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xxs },
});
