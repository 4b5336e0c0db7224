import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';

import { useLocationActions, useLocationState } from './location-provider';
import type { LocationOffReason } from '../../domain/location';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';

const PERMISSION_PROMPT = {
  message: 'Cooee needs your location to show distance and direction.',
  actionLabel: 'Turn on location',
};

const RECOVERY_TEXTS: Record<LocationOffReason | 'failed', typeof PERMISSION_PROMPT> = {
  'not-requested': PERMISSION_PROMPT,
  denied: PERMISSION_PROMPT,
  blocked: {
    message: 'Allow location for Cooee in your phone’s settings to see distance and direction.',
    actionLabel: 'Open settings',
  },
  'services-disabled': {
    message: 'Location is switched off for this whole phone. Turn it on in your phone’s settings.',
    actionLabel: 'Open settings',
  },
  failed: { message: 'Your phone’s GPS didn’t respond.', actionLabel: 'Try again' },
};

/** Explains why there is no position, and offers the remedy. Empty while there is one. */
export function LocationNotice(): ReactNode {
  const location = useLocationState();
  const { recoverLocation } = useLocationActions();
  if (location.status === 'available') return null;
  if (location.status === 'waiting') {
    return (
      <Notice
        graphic={<Icon icon={Satellite} size={28} color="textSecondary" />}
        title="Waiting for GPS"
        message="Step into the open. With no mobile coverage it can take a minute or two."
      />
    );
  }
  const { message, actionLabel } =
    RECOVERY_TEXTS[location.status === 'off' ? location.reason : 'failed'];
  return (
    <Notice
      graphic={<Icon icon={LocateOff} size={28} color="warning" />}
      title={location.status === 'off' ? 'Location off' : 'Location unavailable'}
      message={message}
      action={{ label: actionLabel, onPress: recoverLocation }}
    />
  );
}
