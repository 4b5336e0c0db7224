import type { SharedValue } from 'react-native-reanimated';

import type { Attitude } from '../../domain/attitude';

/** A heading sensor renders nothing, and runs for as long as it is mounted. */
export interface HeadingSensorProps {
  /** Receives each sample. It stays `null` on a phone with no rotation sensor. */
  attitude: SharedValue<Attitude | null>;
}
