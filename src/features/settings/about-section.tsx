import { useState, type ReactNode } from 'react';

import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { RowCard } from '@/features/common/ui/layout/card';
import { Section } from '@/features/common/ui/layout/section';
import { ValueRow } from '@/features/common/ui/layout/value-row';

import { AboutSheet } from './about-sheet';
import { CREDITS_TOPIC, PRIVACY_TOPIC, type AboutTopic } from './about-topics';
import { SettingRow } from './setting-row';

export function AboutSection(): ReactNode {
  const { appVersion } = useDependencies();
  const [openTopic, setOpenTopic] = useState<AboutTopic | null>(null);
  return (
    <Section title="About Cooee">
      <RowCard>
        {[PRIVACY_TOPIC, CREDITS_TOPIC].map((topic) => (
          <SettingRow
            key={topic.title}
            label={topic.title}
            description={topic.summary}
            onPress={() => setOpenTopic(topic)}
          />
        ))}
        <ValueRow label="App version" value={appVersion} />
      </RowCard>
      {openTopic && <AboutSheet topic={openTopic} onClose={() => setOpenTopic(null)} />}
    </Section>
  );
}
