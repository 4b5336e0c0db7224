import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { APPEARANCES, type Preferences } from '@/domain/ports/preferences';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { usePreference } from '@/features/common/preferences/preferences-provider';
import { SegmentedControl } from '@/features/common/ui/controls/segmented-control';
import { RowCard } from '@/features/common/ui/layout/card';
import { Section } from '@/features/common/ui/layout/section';
import { ValueRow } from '@/features/common/ui/layout/value-row';
import { LIGHT_THEME, useTheme } from '@/features/common/ui/theme';

import { SettingRow } from './setting-row';

const APPEARANCE_LABELS: Record<Preferences['appearance'], string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

function OfflineMapRow(): ReactNode {
  const { colors } = useTheme();
  const [prefersOfflineMap, setPrefersOfflineMap] = usePreference('prefersOfflineMap');
  return (
    <SettingRow
      role="switch"
      aria-checked={prefersOfflineMap}
      label="Always use offline map"
      description="Replaces the Google map and saves data"
      onPress={() => setPrefersOfflineMap(!prefersOfflineMap)}
      indicator={
        <Switch
          value={prefersOfflineMap}
          thumbColor={LIGHT_THEME.colors.surface}
          trackColor={{ false: colors.textSecondary, true: colors.accent }}
          ios_backgroundColor={colors.textSecondary}
        />
      }
    />
  );
}

export function AppearanceSection(): ReactNode {
  const { TileMap } = useDependencies();
  const [appearance, setAppearance] = usePreference('appearance');
  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        values={APPEARANCES}
        selectedValue={appearance}
        formatValue={(value) => APPEARANCE_LABELS[value]}
        onSelect={setAppearance}
      />
      <RowCard>
        <ValueRow label="Distance units" value="Kilometres" />
        {TileMap !== null && <OfflineMapRow />}
      </RowCard>
    </Section>
  );
}
