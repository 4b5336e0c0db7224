import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { Button } from '@/features/common/ui/controls/button';
import { Sheet } from '@/features/common/ui/feedback/sheet';
import { Icon } from '@/features/common/ui/icon';
import { RowCard } from '@/features/common/ui/layout/card';
import { ScrollContent } from '@/features/common/ui/layout/screen';
import { Text } from '@/features/common/ui/text';

import type { AboutLink, AboutTopic } from './about-topics';

function SourceLink({ label, url }: AboutLink): ReactNode {
  const { logError } = useDependencies();
  return (
    <Button
      variant="link"
      role="link"
      icon={ExternalLink}
      label={label}
      style={styles.link}
      onPress={() =>
        Linking.openURL(url).catch((error) => logError(`Opening ${url} failed`, error))
      }
    />
  );
}

interface AboutSheetProps {
  topic: AboutTopic;
  onClose: () => void;
}

export function AboutSheet({ topic, onClose }: AboutSheetProps): ReactNode {
  return (
    <Sheet title={topic.title} onClose={onClose}>
      <ScrollContent>
        <RowCard>
          {topic.entries.map(({ icon, heading, text, link }) => (
            <View key={heading} style={styles.entry}>
              <View style={styles.heading}>
                <Icon icon={icon} size={20} color="accent" />
                <Text role="heading" variant="bodyStrong">
                  {heading}
                </Text>
              </View>
              <Text color="textSecondary">{text}</Text>
              {link && <SourceLink {...link} />}
            </View>
          ))}
        </RowCard>
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 4, paddingHorizontal: 16, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  link: { justifyContent: 'flex-start' },
});
