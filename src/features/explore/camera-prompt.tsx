import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { Button } from '@/features/common/ui/controls/button';
import { EmptyState, type EmptyStateProps } from '@/features/common/ui/feedback/empty-state';
import { BRAND_THEME, ThemeContext } from '@/features/common/ui/theme';

import type { CameraAccess } from './use-camera-access';

const CAMERA_PURPOSE =
  'Cooee labels each site over the view from your camera. Nothing is recorded.';

/** Explains why the camera is not running, and offers the remedy. */
export function CameraPrompt({ access }: { access: CameraAccess }): ReactNode {
  const { systemSettings } = useDependencies();
  const { status, requestAccess, unblockAccess } = access;
  if (status === 'checking' || status === 'granted') return null;

  const requestAction = { label: 'Turn on camera', onPress: requestAccess };
  const settingsAction = {
    label: 'Open settings',
    onPress: () => systemSettings.openAppSettings(),
  };
  const prompts: Record<typeof status, EmptyStateProps> = {
    undetermined: {
      icon: Camera,
      title: 'See sites around you',
      message: CAMERA_PURPOSE,
      action: requestAction,
    },
    denied: {
      icon: CameraOff,
      title: 'Camera off',
      message: CAMERA_PURPOSE,
      action: requestAction,
    },
    blocked: {
      icon: CameraOff,
      title: 'Camera off',
      message:
        'Allow the camera for Cooee in your phone’s settings to see sites over the view. Nothing is recorded.',
      action: { label: 'Open settings', onPress: unblockAccess },
    },
    unavailable: {
      icon: CameraOff,
      title: 'Camera unavailable',
      message: 'The camera didn’t start. Close any other app that is using it.',
      action: { label: 'Try again', onPress: requestAccess },
    },
  };
  return (
    <ThemeContext value={BRAND_THEME}>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <EmptyState {...prompts[status]} />
          {status === 'denied' && <Button variant="link" {...settingsAction} style={styles.link} />}
        </View>
      </ScrollView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  link: { alignSelf: 'center', marginTop: -16 },
});
