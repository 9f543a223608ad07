import { callFunction } from '../callFunction';
import { closeSession } from '../session/sessionThunks';

export const deleteAccount = () => async (dispatch) => {
  await dispatch(callFunction('deleteAccount', { isConfirmed: true }));
  await dispatch(closeSession('deleted'));
};
