import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MINUTE_MS } from '../../functions/domain/durations';
import { selectNow } from '../store/device/deviceSlice';
import { refreshDeviceTime } from '../store/device/thunks';
import { retryConnection, startApp } from '../store/session/sessionThunks';
import { useAppStateChange } from './useAppStateChange';

/** Runs the session while mounted, and keeps the store's time current to the minute. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const now = useSelector(selectNow);

  useEffect(() => {
    const starting = dispatch(startApp());
    return () => {
      starting.then((stopApp) => stopApp());
    };
  }, [dispatch]);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(refreshDeviceTime()), MINUTE_MS - (now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [dispatch, now]);

  useAppStateChange((isActive) => {
    dispatch(refreshDeviceTime());
    if (isActive) dispatch(retryConnection());
  });
}
