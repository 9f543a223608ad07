import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer, useRef } from 'react';
import { useSelector } from 'react-redux';

/**
 * `useSelector` that keeps its last value while the screen is covered, so edits above do not render
 * it. `useIsFocused` would render it during the transition that covers it.
 */
export function useFocusedSelector(selector, isEqual = Object.is) {
  const navigation = useNavigation();
  const isStaleRef = useRef(false);
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(
    () => navigation.addListener('focus', () => isStaleRef.current && requestRender()),
    [navigation],
  );

  return useSelector(selector, (previous, next) => {
    const isSame = isEqual(previous, next);
    isStaleRef.current = !isSame && !navigation.isFocused();
    return isSame || isStaleRef.current;
  });
}
