import type { SharedValue } from 'react-native-reanimated';

import type { Attitude } from '@/domain/heading/attitude';

/** A heading sensor renders nothing, and runs for as long as it is mounted. */
export interface HeadingSensorProps {
  /** Receives every sample, also an unchanged one. The reader resets it to `null`. */
  attitude: SharedValue<Attitude | null>;
}
