import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { SCREEN_PADDING } from '../ui/theme';

const TITLE = 'Couldn’t save this site';

export function SaveFailureNotice(): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(TITLE);
  }, []);
  return (
    <View style={styles.container}>
      <Notice
        graphic={<Icon icon={CircleAlert} size={28} color="error" />}
        title={TITLE}
        message="Check your phone’s free space and try again."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
});
