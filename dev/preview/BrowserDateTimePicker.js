const INPUT_STYLE = {
  padding: 12,
  border: '1px solid #8A9099',
  borderRadius: 14,
  font: '17px Inter_500Medium',
};

/** The props of @react-native-community/datetimepicker that the app uses, on an HTML input. */
export function BrowserDateTimePicker({ mode, value, themeVariant, onValueChange }) {
  const [date, time] = value.toISOString().slice(0, 16).split('T');

  function handleChange(event) {
    const text = event.target.value;
    if (text)
      onValueChange(event, new Date(mode === 'date' ? `${text}T${time}Z` : `${date}T${text}Z`));
  }

  return (
    <input
      type={mode}
      aria-label={mode}
      defaultValue={mode === 'date' ? date : time}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme: themeVariant }}
    />
  );
}
