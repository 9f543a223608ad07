import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from './ConfirmDialog';

/** Asks before the member leaves a screen with unsaved input. */
export function DiscardGuard({ isDirty }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
