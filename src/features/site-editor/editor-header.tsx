import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/features/common/ui/controls/button';
import { IconButton } from '@/features/common/ui/controls/icon-button';
import { Text } from '@/features/common/ui/text';
import { SCREEN_PADDING } from '@/features/common/ui/theme';

interface EditorHeaderProps {
  title: string;
  isSaving: boolean;
  onSave: () => void;
}

/** Save is in the header so that the keyboard never covers it. */
export function EditorHeader({ title, isSaving, onSave }: EditorHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon={X} label="Cancel" onPress={() => router.back()} />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Button
        label="Save"
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    paddingLeft: 4,
    paddingRight: SCREEN_PADDING,
  },
  title: { flex: 1 },
  save: { minWidth: 88 },
});
