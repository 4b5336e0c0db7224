import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import { getTransmittersOfType } from '@/domain/sites/site-index';
import { SetupCard } from '@/features/common/antenna-setup/setup-card';
import { FixedHeadingProvider } from '@/features/common/heading/heading-provider';
import { useAimingOrigin, useOrigin } from '@/features/common/location/location-provider';
import { OriginNotice } from '@/features/common/location/origin-notice';
import {
  SiteLicenceWarningContext,
  useLicenceWarning,
} from '@/features/common/sites/licence-warning';
import { TYPE_LABELS } from '@/features/common/sites/type-labels';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Notice } from '@/features/common/ui/feedback/notice';
import { Icon } from '@/features/common/ui/icon';
import { ScrollScreen } from '@/features/common/ui/layout/screen';

import { ArrowHeader } from './arrow-header';
import { BearingSummary } from './bearing-summary';
import { DialPanel } from './dial-panel';
import { ExpandedArrow } from './expanded-arrow';
import { SignalRow } from './signal-row';
import { ReceptionHelpButton, TargetActions } from './target-actions';
import { selectStation, type ArrowTarget } from './use-arrow-target';
import { useGuidance, type Guidance } from './use-guidance';
import { WakeLockArea } from './wake-lock-area';

interface NormalContentProps extends ArrowTarget {
  guidance: Guidance;
  origin: Origin | null;
}

function NormalContent({
  site,
  type,
  transmitterId,
  guidance,
  origin,
}: NormalContentProps): ReactNode {
  const planningOrigin = useOrigin();
  const licenceWarning = useLicenceWarning(getTransmittersOfType(site, type));
  const footer = (
    <View style={styles.footer}>
      <SiteLicenceWarningContext value={licenceWarning}>
        <SetupCard
          site={site}
          type={type}
          transmitterId={transmitterId}
          origin={origin}
          onSelectStation={selectStation}
        />
      </SiteLicenceWarningContext>
      {origin && <SignalRow site={site} type={type} origin={origin} />}
      <ReceptionHelpButton site={site} type={type} transmitterId={transmitterId} />
    </View>
  );
  return (
    <View style={styles.content}>
      <DialPanel guidance={guidance} footer={footer}>
        <View style={styles.content}>
          {origin && <BearingSummary origin={origin} destination={site} />}
          {isChosenOrigin(origin) && <OriginNotice origin={origin} />}
          {isChosenOrigin(planningOrigin) && !isChosenOrigin(origin) && (
            <Hint>{`Measured from where you are, not from ${planningOrigin.name}.`}</Hint>
          )}
          {licenceWarning !== null && (
            <Notice
              graphic={<Icon icon={CalendarX} size={28} color="warning" />}
              title={licenceWarning}
              message={`${TYPE_LABELS[type]} from this site may not be on air.`}
            />
          )}
        </View>
      </DialPanel>
      <TargetActions site={site} type={type} transmitterId={transmitterId} />
    </View>
  );
}

interface ArrowGuidanceProps extends ArrowTarget {
  onOpenPicker: () => void;
}

export function ArrowGuidance({ onOpenPicker, ...target }: ArrowGuidanceProps): ReactNode {
  const origin = useAimingOrigin();
  const guidance = useGuidance(target.site, target.type, origin);
  const [isExpanded, setIsExpanded] = useState(false);
  const header = (
    <ArrowHeader
      siteName={target.site.name}
      onOpenPicker={onOpenPicker}
      onExpand={() => setIsExpanded(true)}
    />
  );
  return (
    <WakeLockArea key={isExpanded ? 'expanded' : 'normal'}>
      <FixedHeadingProvider headingDeg={guidance.fixedHeadingDeg}>
        {isExpanded ? (
          <ExpandedArrow
            guidance={guidance}
            origin={origin}
            destination={target.site}
            onCollapse={() => setIsExpanded(false)}
          />
        ) : (
          <ScrollScreen header={header}>
            <NormalContent {...target} guidance={guidance} origin={origin} />
          </ScrollScreen>
        )}
      </FixedHeadingProvider>
    </WakeLockArea>
  );
}

const styles = StyleSheet.create({ content: { gap: 8 }, footer: { gap: 8, paddingTop: 8 } });
