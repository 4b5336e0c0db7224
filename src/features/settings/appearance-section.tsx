import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { SettingRow } from './setting-row';
import { APPEARANCES, type Preferences } from '../../domain/preferences';
import { useDependencies } from '../dependencies/dependencies-context';
import { usePreference } from '../preferences/preferences-provider';
import { RowCard } from '../ui/card';
import { Section } from '../ui/section';
import { SegmentedControl } from '../ui/segmented-control';
import { LIGHT_THEME, useTheme } from '../ui/theme';
import { ValueRow } from '../ui/value-row';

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
