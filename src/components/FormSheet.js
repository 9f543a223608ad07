import { useState } from 'react';
import { DiscardDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';

/** A sheet that asks before discarding input. `children(setIsDirty)` returns the form. */
export function FormSheet({ onClose, children, ...props }) {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet {...props} onClose={() => (isDirty ? setIsConfirming(true) : onClose())}>
        {children(setIsDirty)}
      </Sheet>
      {isConfirming ? (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirming(false)} />
      ) : null}
    </>
  );
}
