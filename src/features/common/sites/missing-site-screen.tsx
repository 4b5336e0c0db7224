import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { MessageScreen } from '@/features/common/ui/feedback/message-screen';

export function MissingSiteScreen(): ReactNode {
  return (
    <MessageScreen
      icon={MapPinOff}
      title="No longer listed"
      message="It was deleted, or a data update removed it."
      action={{ label: 'Go back', onPress: () => router.back() }}
    />
  );
}
