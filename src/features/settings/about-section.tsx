import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';

import { AboutSheet } from './about-sheet';
import { CREDITS_TOPIC, PRIVACY_TOPIC, type AboutTopic } from './about-topics';
import { SettingRow } from './setting-row';
import { useDependencies } from '../dependencies/dependencies-context';
import { RowCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { Section } from '../ui/section';
import { ValueRow } from '../ui/value-row';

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
            indicator={<Icon icon={ChevronRight} size={20} color="textSecondary" />}
            onPress={() => setOpenTopic(topic)}
          />
        ))}
        <ValueRow label="App version" value={appVersion} />
      </RowCard>
      {openTopic && <AboutSheet topic={openTopic} onClose={() => setOpenTopic(null)} />}
    </Section>
  );
}
