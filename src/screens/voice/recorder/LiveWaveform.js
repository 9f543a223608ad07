import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { Waveform } from '../Waveform';

const BAR_COUNT = 48;
const HISTORY_BAR_COUNT = 38;

/** The latest microphone levels, followed by empty bars. */
export function LiveWaveform({ height }) {
  const { recorder } = useServices();
  const [history, setHistory] = useState([]);
  useEffect(
    () =>
      recorder.subscribe(({ isRecording, level }) => {
        if (isRecording) setHistory((levels) => [...levels, level].slice(-HISTORY_BAR_COUNT));
      }),
    [recorder],
  );
  const levels = Array.from({ length: BAR_COUNT }, (_, index) => history[index] ?? 0);
  return <Waveform levels={levels} activeCount={history.length} color="error" height={height} />;
}
