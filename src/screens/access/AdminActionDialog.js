import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useTranslation } from '../../hooks/useTranslation';
import { useAdminAction } from './useAdminAction';

export const isDestructiveAction = (actionName) =>
  ['revoke', 'reject', 'withdraw'].includes(actionName);

/** Confirms and runs `action`; see `useAdminAction`. */
export function AdminActionDialog({ action, onClose }) {
  const { t } = useTranslation();
  const { run, isPending, errorMessage } = useAdminAction(onClose);
  const getText = (part) => t(`admin.actions.${action.actionName}.${part}`, { name: action.name });
  return (
    <ConfirmDialog
      title={getText('title')}
      message={getText('message')}
      confirmLabel={getText('label')}
      isDestructive={isDestructiveAction(action.actionName)}
      isPending={isPending}
      errorMessage={errorMessage}
      onConfirm={() => run(action)}
      onClose={onClose}
    />
  );
}
