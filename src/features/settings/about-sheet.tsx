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
              <View style={styles.heading}>
                <Icon icon={icon} size={20} color="accent" />
                <Text role="heading" variant="bodyStrong">
                  {heading}
                </Text>
              </View>
              <Text color="textSecondary">{text}</Text>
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
});
