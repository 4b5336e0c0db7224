import type { ReactNode } from 'react';

import { TabHeader } from '@/features/common/ui/layout/headers';
import { Screen, ScrollContent } from '@/features/common/ui/layout/screen';

import { AboutSection } from './about-section';
import { AppearanceSection } from './appearance-section';
import { CustomSitesSection } from './custom-sites-section';
import { DatasetSection } from './dataset-section';

export function SettingsScreen(): ReactNode {
  return (
    <Screen isTab>
      <TabHeader title="Settings" />
      <ScrollContent>
        <AppearanceSection />
        <DatasetSection />
        <CustomSitesSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
