import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { UpdateProgress } from '../../domain/dataset-update';
import { useDependencies } from '../dependencies/dependencies-context';
import { useSitesStore } from '../sites/sites-provider';
import { describeUpdateProgress, describeUpdateResult } from '../sites/update-messages';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Hint } from '../ui/hint';
import { Text } from '../ui/text';
import { CONTROL_RADIUS, TOUCH_TARGET, useTheme } from '../ui/theme';
import { showToast } from '../ui/toast';

function ProgressCard({ progress }: { progress: UpdateProgress }): ReactNode {
  const { colors } = useTheme();
  const { receivedBytes, totalBytes } = progress;
  const percentage = totalBytes === null ? 0 : (100 * receivedBytes) / totalBytes;
  const description = describeUpdateProgress(progress);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label="Updating data"
      aria-valuetext={description}
      style={styles.progress}
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="label">{description}</Text>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
    </Card>
  );
}

/** The "Update data" button, its progress, or the reason that this build has neither. */
export function UpdateControl(): ReactNode {
  const { datasetClient } = useDependencies();
  const updateProgress = useSitesStore((state) => state.updateProgress);
  const updateDataset = useSitesStore((state) => state.updateDataset);

  async function runUpdate(): Promise<void> {
    const result = await updateDataset();
    showToast({
      tone: result.status === 'failed' ? 'error' : 'success',
      message: describeUpdateResult(result),
    });
  }

  if (datasetClient === null) {
    return <Hint>{describeUpdateResult({ status: 'not-configured' })}</Hint>;
  }
  if (updateProgress) return <ProgressCard progress={updateProgress} />;
  return <Button icon={Download} label="Update data" onPress={runUpdate} />;
}

const styles = StyleSheet.create({
  progress: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 8,
    borderRadius: CONTROL_RADIUS,
  },
  bar: { position: 'absolute', left: 0, bottom: 0, height: 4 },
});
