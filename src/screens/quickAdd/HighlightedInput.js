import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';

/** A text input over an invisible copy of its text, in which `ranges` have a background. */
export function HighlightedInput({ value, ranges, ...props }) {
  const highlightColor = useTheme().colors.primaryContainer;
  const highlightStyle = { backgroundColor: highlightColor };
  // Android reads the text colour `transparent`, whose value is 0, as unset.
  const invisibleColor = `${highlightColor}00`;
  const boundaries = [0, ...ranges.flatMap(({ start, end }) => [start, end]), value.length];
  return (
    <View>
      <Text
        aria-hidden
        variant="headlineSmall"
        textBreakStrategy="simple"
        style={StyleSheet.absoluteFill}
      >
        {boundaries.slice(1).map((end, index) => (
          <Text
            key={index}
            variant="headlineSmall"
            color={invisibleColor}
            style={index % 2 === 1 ? highlightStyle : null}
          >
            {value.slice(boundaries[index], end)}
          </Text>
        ))}
      </Text>
      <TextInput
        {...props}
        variant="headlineSmall"
        multiline
        textBreakStrategy="simple"
        scrollEnabled={false}
        value={value}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 56, zIndex: 1 } });
