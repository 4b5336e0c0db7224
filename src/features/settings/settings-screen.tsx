import type { ReactNode } from 'react';

import { AboutSection } from './about-section';
import { AppearanceSection } from './appearance-section';
import { CustomSitesSection } from './custom-sites-section';
import { DatasetSection } from './dataset-section';
import { TabHeader } from '../ui/headers';
import { Screen, ScrollContent } from '../ui/screen';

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
