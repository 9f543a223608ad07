import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

/** The system text size of the preview, from the `fontScale` query parameter. */
export const FONT_SCALE = Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);

const InheritedScaleContext = createContext(FONT_SCALE);

/** Wraps `Text` or `TextInput` of react-native-web, which ignore the font scaling props. */
export function createScaledComponent(Component) {
  if (FONT_SCALE === 1) return Component;
  return function ScaledComponent({ allowFontScaling, maxFontSizeMultiplier, style, ...props }) {
    const inheritedScale = use(InheritedScaleContext);
    const maxScale = allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? inheritedScale);
    const scale = Math.min(FONT_SCALE, maxScale);
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    const scaledStyle = [
      style,
      fontSize && { fontSize: fontSize * scale },
      lineHeight && { lineHeight: lineHeight * scale },
    ];
    return (
      <InheritedScaleContext value={scale}>
        <Component {...props} style={scaledStyle} />
      </InheritedScaleContext>
    );
  };
}
