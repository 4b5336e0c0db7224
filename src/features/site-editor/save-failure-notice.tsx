import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StorageError } from '@/domain/ports/site-repository';
import { Notice } from '@/features/common/ui/feedback/notice';
import { Icon } from '@/features/common/ui/icon';
import { SCREEN_PADDING } from '@/features/common/ui/theme';

export function SaveFailureNotice({ error }: { error: unknown }): ReactNode {
  const message =
    error instanceof StorageError
      ? 'Check your phone’s free space and try again.'
      : 'What you entered is still here. Please try again.';
  return (
    <View style={styles.container}>
      <Notice
        graphic={<Icon icon={CircleAlert} size={28} color="error" />}
        title="Couldn’t save this site"
        message={message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
});
