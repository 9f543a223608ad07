import { useWindowDimensions } from 'react-native';
import { FONT_SCALE } from './createScaledComponent';

export default function useScaledWindowDimensions() {
  return { ...useWindowDimensions(), fontScale: FONT_SCALE };
}
