import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { UpdateProgress, UpdateResult } from '@/domain/dataset/dataset-update';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useSitesStore } from '@/features/common/sites-store/sites-provider';
import { Button } from '@/features/common/ui/controls/button';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Notice } from '@/features/common/ui/feedback/notice';
import { dismissAllToasts, showToast } from '@/features/common/ui/feedback/toast';
import { Icon } from '@/features/common/ui/icon';
import { Card } from '@/features/common/ui/layout/card';
import { Text } from '@/features/common/ui/text';
import { CONTROL_RADIUS, TOUCH_TARGET, useTheme } from '@/features/common/ui/theme';

import { describeUpdateProgress, describeUpdateSuccess, FAILURE_MESSAGES } from './update-messages';

function getProgressPercentage(progress: UpdateProgress): number {
  if (progress.phase === 'saving') return 100;
  if (progress.phase === 'connecting' || progress.totalBytes === null) return 0;
  return (100 * progress.receivedBytes) / progress.totalBytes;
}

function ProgressCard({ progress }: { progress: UpdateProgress }): ReactNode {
  const { colors } = useTheme();
  const percentage = getProgressPercentage(progress);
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

function ResultNotice({ result }: { result: UpdateResult }): ReactNode {
  // The failure's toast can expire behind a sheet, or while the app is in the background.
  if (result.status === 'failed') {
    return (
      <Hint icon={CircleAlert} color="error">
        The update failed. Your data hasn’t changed.
      </Hint>
    );
  }
  return (
    <Notice
      graphic={<Icon icon={CircleCheck} size={28} color="success" />}
      title={result.status === 'updated' ? 'Transmitter data updated' : 'Your data is up to date'}
      message={describeUpdateSuccess(result)}
    />
  );
}

/** The "Update data" button with its progress and result, or the reason that this build has none. */
export function UpdateControl(): ReactNode {
  const { datasetClient } = useDependencies();
  const updateProgress = useSitesStore((state) => state.updateProgress);
  const updateDataset = useSitesStore((state) => state.updateDataset);
  const [lastResult, setLastResult] = useState<UpdateResult | null>(null);

  async function runUpdate(): Promise<void> {
    dismissAllToasts();
    setLastResult(null);
    const result = await updateDataset();
    setLastResult(result);
    if (result.status === 'failed') {
      showToast({ tone: 'error', message: FAILURE_MESSAGES[result.reason] });
    }
  }

  if (datasetClient === null) {
    return (
      <Hint>
        This version of Cooee can’t download data. New transmitter data comes with app updates.
      </Hint>
    );
  }
  if (updateProgress) return <ProgressCard progress={updateProgress} />;
  return (
    <>
      <Button icon={Download} label="Update data" onPress={runUpdate} />
      {lastResult && <ResultNotice result={lastResult} />}
    </>
  );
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
