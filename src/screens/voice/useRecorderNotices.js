import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectIsLoading } from '../../store/sync/syncSlice';
import { cancelProgressNotices } from '../../store/voice/noticeThunks';
import { handleNoticePress } from '../../store/voice/recorderThunks';

/** Handles presses on the recorder's notifications, and removes those that a kill left behind. */
export function useRecorderNotices() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { recorderNotices } = useServices();
  // A note that continues a meeting takes its title, also after a cold start.
  const areMeetingsLoading = useSelector((state) => selectIsLoading(state, 'meetings'));

  useEffect(() => {
    dispatch(cancelProgressNotices());
  }, [dispatch]);

  useEffect(() => {
    if (areMeetingsLoading) return undefined;
    return recorderNotices.subscribe((notice) => {
      if (dispatch(handleNoticePress(notice))) navigation.navigate('Recorder');
    });
  }, [areMeetingsLoading, dispatch, navigation, recorderNotices]);
}
