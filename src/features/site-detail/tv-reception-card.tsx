import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createAntennaSetup } from '../../domain/antenna-setup';
import type { IndexedSite } from '../../domain/site-index';
import { isInBandLink } from '../../domain/tv-recommendation';
import { SignalGradeLabel } from '../sites/signal-grade-label';
import { IN_BAND_LINK_WARNING, summariseSetup } from '../sites/site-labels';
import { useTvReception } from '../sites/use-tv-reception';
import { Card } from '../ui/card';
import { Hint } from '../ui/hint';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

/** Empty for a site that has no TV grade. */
export function TvReceptionCard({ site }: { site: IndexedSite }): ReactNode {
  const reception = useTvReception(site);
  if (reception?.transmitters.every(isInBandLink))
    return <Hint color="warning">{IN_BAND_LINK_WARNING}</Hint>;
  if (!reception?.signalGrade) return null;
  const setup = createAntennaSetup(reception.transmitters, site.id);
  return (
    <Section title="TV signal where you are">
      <Card style={styles.card}>
        <SignalGradeLabel signalGrade={reception.signalGrade} />
        <Text variant="label">{summariseSetup(setup)}</Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
    padding: 16,
  },
});
