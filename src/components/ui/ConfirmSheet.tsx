import type { ReactElement, ReactNode } from 'react';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The confirmed action is running. It cannot be stopped, so nothing offers to cancel it. */
  isLoading?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Called when the sheet is closed without a choice. Defaults to `onCancel`. */
  onClose?: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
  onClose = onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'danger' : 'accent'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      {!isLoading && <Button label={cancelLabel} variant="text" onPress={onCancel} />}
    </>
  );
  return (
    <Sheet title={title} onClose={isLoading ? undefined : onClose} footer={footer}>
      {/* First, so that a long message cannot push it out of view. */}
      {error !== undefined && <Banner icon="alert-circle" tone="danger" message={error} />}
      <Typography tone="secondary">{message}</Typography>
      {children}
    </Sheet>
  );
}
