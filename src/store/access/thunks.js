import { describeError } from '../../utils/describeError';
import { setPassword } from '../session/authThunks';
import { updateProfile } from '../session/profileThunks';
import { showToast } from '../toasts/toastsSlice';

/** The name is saved last, because it ends the onboarding. */
export const completeOnboarding =
  ({ displayName, password }) =>
  async (dispatch) => {
    try {
      if (password) await dispatch(setPassword(password));
    } catch (error) {
      // Firebase refuses a password some minutes after sign-in. Settings confirms it with a code.
      if (describeError(error).reason !== 'recent_sign_in_required') throw error;
      dispatch(showToast({ messageKey: 'onboarding.passwordNotSaved' }));
    }
    dispatch(updateProfile({ displayName }));
  };
