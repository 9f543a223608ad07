import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { INITIAL_VIEWPORT, zoomViewport } from './viewport';

/** Screen points between two samples of a stroke. Closer ones add jitter and size. */
const MIN_SAMPLE_DISTANCE = 2;

/**
 * One finger draws, unless `canDraw` is false, and two pan and zoom. All of it runs on the UI thread
 * in `livePoints` and `liveViewport`. React hears of it when the fingers lift: `onStroke(points)`
 * is called, or `viewport` changes.
 */
export function useCanvasGestures({ canDraw, onStroke }) {
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  const liveViewport = useSharedValue(INITIAL_VIEWPORT);
  const livePoints = useSharedValue([]);
  const isDrawing = useSharedValue(false);

  function finishStroke(points) {
    onStroke(points);
    // The live stroke stays until the stored one has been painted.
    requestAnimationFrame(() => {
      if (!isDrawing.get()) livePoints.set([]);
    });
  }

  function cancelStroke() {
    'worklet';
    isDrawing.set(false);
    livePoints.set([]);
  }

  function addSample(event) {
    'worklet';
    const { x, y, scale } = liveViewport.get();
    const pointX = (event.x - x) / scale;
    const pointY = (event.y - y) / scale;
    const points = livePoints.get();
    const distance = Math.hypot(
      pointX - points[points.length - 2],
      pointY - points[points.length - 1],
    );
    if (points.length === 0 || distance * scale >= MIN_SAMPLE_DISTANCE) {
      livePoints.set(points.concat(pointX, pointY));
    }
  }

  const pan = Gesture.Pan()
    .withTestId('canvas-pan')
    .minDistance(0)
    .averageTouches(true)
    .onBegin((event) => {
      cancelStroke();
      if (!canDraw) return;
      isDrawing.set(true);
      addSample(event);
    })
    .onTouchesDown((event) => {
      if (event.numberOfTouches > 1) cancelStroke();
    })
    .onChange((event) => {
      if (isDrawing.get()) {
        addSample(event);
        return;
      }
      const { x, y, scale } = liveViewport.get();
      liveViewport.set({ x: x + event.changeX, y: y + event.changeY, scale });
    })
    .onEnd((event, isSuccess) => {
      // The system cancels a touch that becomes its own gesture, such as Android's swipe back.
      if (!isSuccess) cancelStroke();
    })
    .onFinalize(() => {
      if (isDrawing.get()) scheduleOnRN(finishStroke, livePoints.get());
      else scheduleOnRN(setViewport, liveViewport.get());
      isDrawing.set(false);
    });

  const pinch = Gesture.Pinch()
    .withTestId('canvas-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveViewport.set(zoomViewport(liveViewport.get(), scaleChange, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(setViewport, liveViewport.get()));

  function showViewport(newViewport) {
    liveViewport.set(newViewport);
    setViewport(newViewport);
  }

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    viewport,
    liveViewport,
    livePoints,
    showViewport,
  };
}
