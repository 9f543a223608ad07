import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDateFormat } from '../hooks/useDateFormat';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import { Chip } from './Chip';
import { Sheet } from './Sheet';

const DEFAULT_TIME = '09:00';
const PICKER_LOCALES = { en: 'en-GB', es: 'es-ES' };

/** The picker runs in UTC, so its Date is only a container for a wall-clock date or time. */
const toPickerDate = (mode, value) =>
  new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);

const fromPickerDate = (mode, date) =>
  mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);

function Picker({ mode, value, onChange, ...props }) {
  const { DateTimePicker } = useServices();
  const { locale } = useTranslation();
  const { colors, dark } = useTheme();
  return (
    <DateTimePicker
      {...props}
      mode={mode}
      value={toPickerDate(mode, value)}
      onValueChange={(event, date) => onChange(fromPickerDate(mode, date))}
      timeZoneName="UTC"
      locale={PICKER_LOCALES[locale]}
      is24Hour
      firstDayOfWeek={1}
      accentColor={colors.primary}
      themeVariant={dark ? 'dark' : 'light'}
    />
  );
}

function InlinePicker({ mode, initialValue, onConfirm }) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <Picker
        mode={mode}
        value={value}
        onChange={setValue}
        display={mode === 'date' ? 'inline' : 'spinner'}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(value)} />
    </>
  );
}

/**
 * Android's picker is a dialog of its own, which resets to `value` whenever a handler's identity
 * changes. The element is created once, so that a render of the parent keeps the selection.
 */
function DialogPicker({ mode, initialValue, onConfirm, onDismiss }) {
  const onConfirmRef = useRef(onConfirm);
  useEffect(() => {
    onConfirmRef.current = onConfirm;
  });
  const [picker] = useState(() => (
    <Picker
      mode={mode}
      value={initialValue}
      onChange={(value) => onConfirmRef.current(value)}
      onDismiss={onDismiss}
    />
  ));
  return picker;
}

/** A chip that opens the platform's picker. `mode` is `date` or `time`, and `value` such a string or null. */
export function DateTimeChip({ mode, value, label, placeholder, icon, onChange }) {
  const { today, formatDate } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  const initialValue = value ?? (mode === 'date' ? today : DEFAULT_TIME);
  const datePattern = initialValue.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear';
  const valueText = value && mode === 'date' ? formatDate(value, datePattern) : value;
  const closePicker = () => setIsOpen(false);

  function handleConfirm(newValue) {
    closePicker();
    onChange(newValue);
  }

  function renderPicker() {
    const pickerProps = { mode, initialValue, onConfirm: handleConfirm };
    if (Platform.OS === 'android') return <DialogPicker {...pickerProps} onDismiss={closePicker} />;
    return (
      <Sheet title={label} onClose={closePicker}>
        <InlinePicker {...pickerProps} />
      </Sheet>
    );
  }

  return (
    <>
      <Chip
        icon={icon}
        label={valueText ?? placeholder}
        accessibilityLabel={`${label}: ${valueText ?? placeholder}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? renderPicker() : null}
    </>
  );
}
