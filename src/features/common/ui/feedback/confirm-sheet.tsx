import { useEffect, useState, type ReactNode } from 'react';

import { Sheet } from './sheet';
import { Button } from '../controls/button';
import { ScrollContent } from '../layout/screen';
import { Text } from '../text';

/** The sheet can open with its destructive button under the second tap of a double tap. */
const CONFIRMATION_DELAY_MS = 400;

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. It is open for as long as it is mounted. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  const [canConfirm, setCanConfirm] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanConfirm(true), CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Sheet title={title} onClose={onCancel}>
      <ScrollContent>
        <Text color="textSecondary">{message}</Text>
        <Button
          variant="destructive"
          label={confirmLabel}
          disabled={!canConfirm}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
      </ScrollContent>
    </Sheet>
  );
}
