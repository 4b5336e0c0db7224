import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DatasetMeta } from '@/domain/dataset/dataset';
import { isOverOneYearOld } from '@/domain/dataset/edition-rules';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useSitesStore } from '@/features/common/sites-store/sites-provider';
import { formatDate } from '@/features/common/text/format';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Card } from '@/features/common/ui/layout/card';
import { Section } from '@/features/common/ui/layout/section';
import { Text } from '@/features/common/ui/text';

import { UpdateControl } from './update-control';

function EditionCard({ datasetMeta }: { datasetMeta: DatasetMeta }): ReactNode {
  const { clock } = useDependencies();
  return (
    <Card accessible style={styles.card}>
      <Text variant="bodyStrong">Published {formatDate(datasetMeta.publishedAt)}</Text>
      <Text variant="detail" color="textSecondary">
        Version {datasetMeta.version}
      </Text>
      {isOverOneYearOld(datasetMeta, clock.getCurrentDate()) && (
        <Hint icon={TriangleAlert} color="warning" style={styles.warning}>
          This data is over a year old, so some transmitters may have changed.
        </Hint>
      )}
    </Card>
  );
}

export function DatasetSection(): ReactNode {
  const datasetMeta = useSitesStore((state) => state.datasetMeta);
  return (
    <Section title="Transmitter data">
      {datasetMeta && <EditionCard datasetMeta={datasetMeta} />}
      <UpdateControl />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingVertical: 12 },
  warning: { paddingTop: 8 },
});
