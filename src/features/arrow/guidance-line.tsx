import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OriginNotice } from '@/features/common/location/origin-notice';
import { Button, type Action } from '@/features/common/ui/controls/button';
import { useAnnouncement } from '@/features/common/ui/feedback/use-announcement';
import { Text } from '@/features/common/ui/text';
import { SCREEN_PADDING } from '@/features/common/ui/theme';
import { TEXT_VARIANTS } from '@/features/common/ui/typography';

import { selectBestTvSite } from './use-arrow-target';
import type { Guidance } from './use-guidance';

const STEEL_HINT = 'Stand a few steps from the van or any steel';
const ON_TARGET_HINT = 'Pick a tree or pole straight ahead and aim that way';
const SHADOW_HINT = 'Lay the phone flat, with its top along your shadow';
/** The width of `ON_TARGET_HINT` at the default text size, in points. */
const MAX_HINT_WIDTH = 320;

interface Warning {
  title: string;
  message?: string;
}

function findWarning({ problem, isUnlikely }: Guidance): Warning | null {
  return problem ?? (isUnlikely ? { title: 'Unlikely to work here' } : null);
}

function listActions(guidance: Guidance): Action[] {
  const { mode, problem, isUnlikely, betterSite, toggleShadowMode } = guidance;
  const actions = problem?.action ? [problem.action] : [];
  if (isUnlikely && betterSite) {
    actions.push({
      label: `Aim at ${betterSite.name} instead`,
      onPress: () => selectBestTvSite(betterSite.id),
    });
  }
  if (toggleShadowMode && mode === 'shadow') {
    actions.push({ label: 'Use the compass', onPress: toggleShadowMode });
  }
  if (toggleShadowMode && (mode === 'no-compass' || problem?.kind === 'uncalibrated')) {
    actions.push({ label: 'Aim by your shadow', onPress: toggleShadowMode });
  }
  return actions;
}

function WarningText({ title, message }: Warning): ReactNode {
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <View accessible role="alert">
      <Text variant="labelStrong" color="warning" isCentred>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="detail" isCentred>
          {message}
        </Text>
      )}
    </View>
  );
}

function HintText({ guidance: { alignedChoice, isOnTarget } }: { guidance: Guidance }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const choiceHint =
    alignedChoice &&
    `You’re facing ${alignedChoice.recommendation.site.name}, choice ${alignedChoice.number}`;
  useAnnouncement(choiceHint);
  const hint = choiceHint ?? (isOnTarget ? ON_TARGET_HINT : STEEL_HINT);
  // Reserving the longest hint's lines keeps the dial still when the hint changes.
  const lineCount = Math.ceil((MAX_HINT_WIDTH * fontScale) / (width - 2 * SCREEN_PADDING));
  return (
    <Text
      variant="detail"
      color={hint === STEEL_HINT ? 'textSecondary' : 'text'}
      isCentred
      style={{ minHeight: lineCount * TEXT_VARIANTS.detail.lineHeight * fontScale }}
    >
      {hint}
    </Text>
  );
}

interface GuidanceLineProps {
  guidance: Guidance;
  /** Shows only warnings, remedies and the shadow instruction, for expanded mode. */
  isHintHidden?: boolean;
}

/** The most important of a problem, an Unlikely grade and a hint, with the remedies. */
export function GuidanceLine({ guidance, isHintHidden = false }: GuidanceLineProps): ReactNode {
  if (guidance.mode === 'no-position') {
    return (
      <View style={styles.originNotice}>
        <OriginNotice origin={null} />
      </View>
    );
  }
  const warning = findWarning(guidance);
  const isShadowMode = guidance.mode === 'shadow';
  return (
    <>
      {warning && <WarningText title={warning.title} message={warning.message} />}
      {isShadowMode && (
        <Text variant="detail" isCentred>
          {SHADOW_HINT}
        </Text>
      )}
      {!warning && !isShadowMode && !isHintHidden && <HintText guidance={guidance} />}
      <View style={styles.actions}>
        {listActions(guidance).map((action) => (
          <Button key={action.label} variant="link" {...action} style={styles.action} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  originNotice: { paddingVertical: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 24 },
  action: { flexShrink: 1 },
});
