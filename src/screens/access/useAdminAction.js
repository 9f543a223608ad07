import { useDispatch } from 'react-redux';
import { useRequest } from '../../hooks/useRequest';
import { callFunction } from '../../store/callFunction';
import { showToast } from '../../store/toasts/toastsSlice';

const buildMemberUpdate = (changes) => (uid) => ['updateMember', { uid, changes }];
const buildDecision = (status) => (requestId) => ['decideAccessRequest', { requestId, status }];

/** Maps an action's name to the function that returns its callable and input for a target's ID. */
const CALL_BUILDERS = {
  promote: buildMemberUpdate({ role: 'admin' }),
  demote: buildMemberUpdate({ role: 'member' }),
  revoke: buildMemberUpdate({ status: 'revoked' }),
  restore: buildMemberUpdate({ status: 'active' }),
  approve: buildDecision('approved'),
  reject: buildDecision('rejected'),
  resend: (invitationId) => ['resendInvitation', { invitationId }],
  withdraw: (invitationId) => ['withdrawInvitation', { invitationId }],
};

/** A `useRequest` whose `run({ actionName, targetId, name })` reports success in a toast. */
export function useAdminAction(onSuccess) {
  const dispatch = useDispatch();
  return useRequest(async ({ actionName, targetId, name }) => {
    await dispatch(callFunction(...CALL_BUILDERS[actionName](targetId)));
    dispatch(showToast({ messageKey: `admin.actions.${actionName}.done`, values: { name } }));
    onSuccess?.();
  });
}
