import type { ReactNode } from 'react';

import { useAimingOrigin } from '@/features/common/location/location-provider';
import { OriginNotice } from '@/features/common/location/origin-notice';
import { MissingSiteScreen } from '@/features/common/sites/missing-site-screen';
import { StackHeader } from '@/features/common/ui/layout/headers';
import { ScrollScreen } from '@/features/common/ui/layout/screen';

import { useArrowTarget } from '../use-arrow-target';
import { getHelpTitle } from './help-text';
import { RadioHelp } from './radio-help';
import { TvHelp } from './tv-help';

export function ReceptionHelpScreen(): ReactNode {
  const target = useArrowTarget();
  const origin = useAimingOrigin();
  if (target === null) return <MissingSiteScreen />;
  const { site, type, transmitterId } = target;
  return (
    <ScrollScreen header={<StackHeader title={getHelpTitle(type)} />}>
      <OriginNotice origin={origin} />
      {type === 'DTV' ? (
        <TvHelp site={site} origin={origin} />
      ) : (
        <RadioHelp site={site} type={type} transmitterId={transmitterId} origin={origin} />
      )}
    </ScrollScreen>
  );
}
