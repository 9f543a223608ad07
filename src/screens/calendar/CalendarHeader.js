import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/themes';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { MonthPickerSheet } from './MonthPickerSheet';

export function CalendarHeader({ date, onSelect }) {
  const { t } = useTranslation();
  const { today, formatDate } = useDateFormat();
  const navigation = useNavigation();
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  return (
    <View style={styles.header}>
      <Touchable
        accessibilityHint={t('calendar.goToMonth')}
        onPress={() => setIsPickingMonth(true)}
        style={styles.title}
      >
        <Text
          variant="headlineMedium"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {`${formatDate(date, 'month')} `}
          <Text variant="headlineMedium" color="onSurfaceVariant" style={styles.year}>
            {date.slice(0, 4)}
          </Text>
        </Text>
      </Touchable>
      <IconButton
        icon="calendar-today"
        label={t('calendar.goToToday')}
        onPress={() => onSelect(today)}
      />
      <IconButton
        icon="calendar-sync-outline"
        label={t('calendar.sources')}
        onPress={() => navigation.navigate('CalendarSources')}
      />
      {isPickingMonth ? (
        <MonthPickerSheet
          date={date}
          onSelect={onSelect}
          onClose={() => setIsPickingMonth(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  year: { fontFamily: FONT_FAMILIES.regular },
});
