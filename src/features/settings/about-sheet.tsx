import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AboutTopic } from './about-topics';
import { RowCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { ScrollContent } from '../ui/screen';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface AboutSheetProps {
  topic: AboutTopic;
  onClose: () => void;
}

export function AboutSheet({ topic, onClose }: AboutSheetProps): ReactNode {
  return (
    <Sheet title={topic.title} onClose={onClose}>
      <ScrollContent>
        <RowCard>
          {topic.entries.map(({ icon, heading, text }) => (
            <View key={heading} style={styles.entry}>
              <Icon icon={icon} color="accent" />
              <View style={styles.text}>
                <Text role="heading" variant="bodyStrong">
                  {heading}
                </Text>
                <Text color="textSecondary">{text}</Text>
              </View>
            </View>
          ))}
        </RowCard>
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  text: { flex: 1 },
});
