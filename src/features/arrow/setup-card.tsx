import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChannelTiles, TvChannelTable } from './channel-list';
import { MountingPicture } from './mounting-picture';
import { describeAlternative, describeException, describeMounting } from './setup-text';
import { createAntennaSetup, type AntennaSetup } from '../../domain/antenna-setup';
import type { TransmitterType } from '../../domain/site';
import { getTransmittersOfType, type IndexedSite } from '../../domain/site-index';
import { isInBandLink, type TvReception } from '../../domain/tv-recommendation';
import { GradeFooter } from '../sites/signal-grade-label';
import { IN_BAND_LINK_WARNING } from '../sites/site-labels';
import { useTvReception } from '../sites/use-tv-reception';
import { Button } from '../ui/button';
import { Card, Divider } from '../ui/card';
import { Hint } from '../ui/hint';
import { Text } from '../ui/text';

function MountingSummary({
  type,
  setup,
}: {
  type: TransmitterType;
  setup: AntennaSetup;
}): ReactNode {
  const { title, instruction } = describeMounting(type, setup);
  return (
    <View style={styles.summary}>
      <MountingPicture type={type} mounting={setup.mounting} />
      <View style={styles.summaryText}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {instruction}
        </Text>
      </View>
    </View>
  );
}

function Exceptions({ setup }: { setup: AntennaSetup }): ReactNode {
  return setup.exceptions.map((channel) => (
    <Hint
      key={channel.strongestTransmitter.id}
      color={setup.mainChannels.includes(channel) ? 'warning' : 'textSecondary'}
    >
      {describeException(channel, setup)}
    </Hint>
  ));
}

function TvSetupCard({ siteId, reception }: { siteId: string; reception: TvReception }): ReactNode {
  const [isTableShown, setIsTableShown] = useState(false);
  const setup = createAntennaSetup(reception.transmitters, siteId);
  const hasOtherChannels = setup.channels.length > setup.mainChannels.length;
  const showTableLabel = hasOtherChannels ? `All ${setup.channels.length} channels` : 'Frequencies';
  return (
    <Card>
      <View style={[styles.content, styles.aboveFooter]}>
        {reception.transmitters.every(isInBandLink) && (
          <Hint color="warning">{IN_BAND_LINK_WARNING}</Hint>
        )}
        <MountingSummary type="DTV" setup={setup} />
        {setup.bands.length > 1 && (
          <Hint color="warning">VHF + UHF: use a combination antenna</Hint>
        )}
        {setup.alternativeChannels.length > 0 && (
          <Hint color="warning">{describeAlternative(setup)}</Hint>
        )}
        {isTableShown ? (
          <TvChannelTable channels={setup.channels} />
        ) : (
          <ChannelTiles channels={setup.mainChannels} />
        )}
      </View>
      <GradeFooter signalGrade={reception.signalGrade}>
        <Button
          variant="link"
          label={isTableShown ? 'Show less' : showTableLabel}
          aria-expanded={isTableShown}
          onPress={() => setIsTableShown(!isTableShown)}
        />
      </GradeFooter>
      <Divider />
      <View style={styles.content}>
        <Exceptions setup={setup} />
        <Hint icon={MoveUpRight}>Point the end with the shortest rods at the transmitter</Hint>
        <Hint icon={RefreshCw}>Rescan your TV after moving</Hint>
      </View>
    </Card>
  );
}

interface SetupCardProps {
  site: IndexedSite;
  type: TransmitterType;
}

export function SetupCard({ site, type }: SetupCardProps): ReactNode {
  const tvReception = useTvReception(site);
  if (type === 'DTV' && tvReception)
    return <TvSetupCard siteId={site.id} reception={tvReception} />;
  const setup = createAntennaSetup(getTransmittersOfType(site, type));
  return (
    <Card style={styles.content}>
      <MountingSummary type={type} setup={setup} />
      <ChannelTiles channels={setup.channels} />
      <Exceptions setup={setup} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  aboveFooter: { paddingBottom: 0 },
  // When two pictures fill the row, the words go above them.
  summary: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', gap: 8 },
  summaryText: { flexGrow: 1, flexBasis: 165 },
});
