import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { startRecording } from '../../store/voice/recorderThunks';

/** Returns a function that opens the recorder, and starts it unless it is running. */
export function useStartRecording() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return function openRecorder(options) {
    dispatch(startRecording(options));
    navigation.navigate('Recorder');
  };
}
