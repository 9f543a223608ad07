import WebTextInput from 'react-native-web/dist/exports/TextInput';

/** Adds `submitBehavior`, which react-native-web ignores, so that Enter acts as on a phone. */
export default function BrowserTextInput({ submitBehavior, onKeyPress, ...props }) {
  function handleKeyPress(event) {
    onKeyPress?.(event);
    if (!submitBehavior || submitBehavior === 'newline') return;
    if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
    event.preventDefault();
    props.onSubmitEditing?.({ nativeEvent: { text: event.target.value } });
    if (submitBehavior === 'blurAndSubmit') event.target.blur();
  }
  return <WebTextInput {...props} onKeyPress={handleKeyPress} />;
}
