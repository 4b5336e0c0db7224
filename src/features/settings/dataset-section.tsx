import type { ReactNode } from 'react';

import { UpdateControl } from './update-control';
import { formatDate, formatNumber } from '../../domain/format';
import { useSitesStore } from '../sites/sites-provider';
import { RowCard } from '../ui/card';
import { Section } from '../ui/section';
import { ValueRow } from '../ui/value-row';

export function DatasetSection(): ReactNode {
  const datasetMeta = useSitesStore((state) => state.datasetMeta);
  return (
    <Section title="Transmitter data">
      {datasetMeta && (
        <RowCard>
          <ValueRow label="Published" value={formatDate(datasetMeta.publishedAt)} />
          <ValueRow label="Data version" value={datasetMeta.version} />
          <ValueRow label="Sites" value={formatNumber(datasetMeta.siteCount)} />
          <ValueRow label="Transmitters" value={formatNumber(datasetMeta.transmitterCount)} />
        </RowCard>
      )}
      <UpdateControl />
    </Section>
  );
}
