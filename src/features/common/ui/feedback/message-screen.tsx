import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, type EmptyStateProps } from './empty-state';
import { Screen, ScrollContent } from '../layout/screen';

/** A whole screen that shows one message, for failures and missing records. */
export function MessageScreen(props: EmptyStateProps): ReactNode {
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
