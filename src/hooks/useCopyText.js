import { useDispatch } from 'react-redux';
import { showToast } from '../store/toasts/toastsSlice';
import { useServices } from './useServices';

export function useCopyText() {
  const dispatch = useDispatch();
  const { clipboard } = useServices();
  return async function copyText(text) {
    await clipboard.copyText(text);
    dispatch(showToast({ messageKey: 'common.copied' }));
  };
}
