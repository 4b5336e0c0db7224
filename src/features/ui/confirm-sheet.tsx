import type { ReactNode } from 'react';

import { Button } from './button';
import { ScrollContent } from './screen';
import { Sheet } from './sheet';
import { Text } from './text';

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
  return (
    <Sheet title={title} onClose={onCancel}>
      <ScrollContent>
        <Text color="textSecondary">{message}</Text>
        <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
        <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
      </ScrollContent>
    </Sheet>
  );
}
