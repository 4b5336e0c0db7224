import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from '../ui/button';
import { Hint } from '../ui/hint';

interface FormWarningProps {
  message: string;
  action?: Action;
}

/** A caution that does not prevent saving. */
export function FormWarning({ message, action }: FormWarningProps): ReactNode {
  return (
    <View>
      <View accessible role="alert" aria-live="polite">
        <Hint icon={TriangleAlert} color="warning">
          {message}
        </Hint>
      </View>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligned with the text of `Hint`, past its icon.
  action: { justifyContent: 'flex-start', paddingLeft: 26, marginBottom: -8 },
});
