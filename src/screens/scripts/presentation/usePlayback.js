import { useEffect, useState } from 'react';
import { useAppStateChange } from '../../../hooks/useAppStateChange';

const COUNTDOWN_SECONDS = 3;

/**
 * Whether the teleprompter runs. The first start counts down, and a later one resumes at once.
 * `countdown` is the count of seconds left, or null. Leaving the foreground pauses.
 */
export function usePlayback() {
  const [isRunning, setIsRunning] = useState(false);
  const [secondsLeft, setSecondsLeft] = useState(COUNTDOWN_SECONDS);
  const hasStarted = secondsLeft === 0;

  useEffect(() => {
    if (!isRunning || hasStarted) return;
    const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), 1000);
    return () => clearTimeout(timer);
  }, [isRunning, hasStarted, secondsLeft]);

  function pause() {
    setIsRunning(false);
    if (!hasStarted) setSecondsLeft(COUNTDOWN_SECONDS);
  }

  useAppStateChange((isActive) => isActive || pause());

  return {
    isRunning,
    hasStarted,
    isScrolling: isRunning && hasStarted,
    countdown: isRunning && !hasStarted ? secondsLeft : null,
    pause,
    toggle: () => (isRunning ? pause() : setIsRunning(true)),
  };
}
