import type { LucideIcon } from 'lucide-react-native';
import Antenna from 'lucide-react-native/icons/antenna';
import Lock from 'lucide-react-native/icons/lock';
import Navigation from 'lucide-react-native/icons/navigation';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocationActions } from '@/features/common/location/location-provider';
import { usePreference } from '@/features/common/preferences/preferences-provider';
import { Button } from '@/features/common/ui/controls/button';
import { CooeeMark } from '@/features/common/ui/cooee-mark';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Icon } from '@/features/common/ui/icon';
import { RowCard } from '@/features/common/ui/layout/card';
import { Screen, ScrollContent } from '@/features/common/ui/layout/screen';
import { Text } from '@/features/common/ui/text';
import { SCREEN_PADDING } from '@/features/common/ui/theme';

interface FeatureRowProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

function FeatureRow({ icon, title, description }: FeatureRowProps): ReactNode {
  return (
    <View style={styles.featureRow}>
      <Icon icon={icon} size={26} color="accent" />
      <View style={styles.featureText}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

export function OnboardingScreen(): ReactNode {
  const { requestPermission } = useLocationActions();
  const [, setHasCompletedOnboarding] = usePreference('hasCompletedOnboarding');

  async function completeOnboarding(): Promise<void> {
    await requestPermission();
    setHasCompletedOnboarding(true);
  }

  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <CooeeMark size={88} />
          <Text role="heading" variant="largeTitle">
            Cooee
          </Text>
          <Text color="textSecondary" isCentred>
            Aim your TV and radio antenna, even with no mobile coverage.
          </Text>
        </View>
        <RowCard>
          <FeatureRow
            icon={RadioTower}
            title="Which transmitter"
            description="The nearest isn’t always the best."
          />
          <FeatureRow
            icon={Navigation}
            title="Which way"
            description="Turn until it says “On target”."
          />
          <FeatureRow
            icon={Antenna}
            title="How to mount it"
            description="Rods flat or upright, VHF or UHF."
          />
        </RowCard>
      </ScrollContent>
      <View style={styles.footer}>
        <Hint icon={Lock}>
          Next, allow location. Cooee works out distance and direction on this phone only.
        </Hint>
        <Button label="Continue" onPress={completeOnboarding} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingTop: SCREEN_PADDING },
  introduction: { alignItems: 'center', gap: 4, paddingHorizontal: 24 },
  featureRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  featureText: { flex: 1 },
  footer: { gap: 12, padding: SCREEN_PADDING, paddingTop: 8 },
});
