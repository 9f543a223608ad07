import { useRef, useState } from 'react';
import { describeError } from '../utils/describeError';
import { useTranslation } from './useTranslation';

/**
 * Tracks an online action. `run(...args)` calls `sendRequest(...args)` unless a call is pending,
 * and never rejects: a failure becomes the translated `errorMessage`.
 */
export function useRequest(sendRequest) {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState(null);
  const isPendingRef = useRef(false);

  async function run(...args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(null);
    try {
      await sendRequest(...args);
    } catch (error) {
      setFailure(describeError(error));
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  const errorMessage = failure
    ? t(`errors.${failure.reason}`, { ...failure.values, defaultValue: t('errors.unknown') })
    : null;
  return { run, isPending, errorMessage };
}
