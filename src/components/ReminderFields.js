import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_REMINDER_COUNT, REMINDER_CHANNELS } from '../../functions/domain/calendar/collections';
import { SPACE } from '../constants/layout';
import { useReminderLabel } from '../hooks/useReminderLabel';
import { useTranslation } from '../hooks/useTranslation';
import { toggleItem } from '../utils/toggleItem';
import { RowGroup } from './Card';
import { Chip, ChipGroup } from './Chip';
import { IconButton } from './IconButton';
import { LinkButton } from './LinkButton';
import { ListRow } from './ListRow';
import { MenuSheet } from './MenuSheet';
import { SectionHeader } from './SectionHeader';

export const REMINDER_OFFSETS = [0, 5, 10, 15, 30, 60, 120, 1440, 2880, 10_080];

/** Edits `reminders` (minutes before the start) and `reminderChannels`. `onChange` receives the changed one. */
export function ReminderFields({ reminders, reminderChannels, onChange }) {
  const { t } = useTranslation();
  const getReminderLabel = useReminderLabel();
  const [isAdding, setIsAdding] = useState(false);
  const toggleReminder = (offset) =>
    onChange({ reminders: toggleItem(reminders, offset).sort((a, b) => a - b) });

  /** A reminder needs a channel, so clearing the last one selects the other. */
  function toggleChannel(channel) {
    const channels = toggleItem(reminderChannels, channel);
    onChange({
      reminderChannels: channels.length > 0 ? channels : toggleItem(REMINDER_CHANNELS, channel),
    });
  }

  return (
    <View>
      <SectionHeader title={t('reminderOffsets.title')}>
        {reminders.length < MAX_REMINDER_COUNT ? (
          <LinkButton
            label={t('common.add')}
            accessibilityLabel={t('reminderOffsets.add')}
            onPress={() => setIsAdding(true)}
          />
        ) : null}
      </SectionHeader>
      <RowGroup>
        {reminders.map((offset) => (
          <ListRow
            key={offset}
            icon="bell-outline"
            title={getReminderLabel(offset)}
            endControl={
              <IconButton
                icon="close"
                size={20}
                color="onSurfaceVariant"
                label={t('reminderOffsets.remove', { name: getReminderLabel(offset) })}
                onPress={() => toggleReminder(offset)}
              />
            }
          />
        ))}
        {reminders.length === 0 ? (
          <ListRow
            icon="bell-off-outline"
            color="onSurfaceVariant"
            title={t('reminderOffsets.none')}
            onPress={() => setIsAdding(true)}
          />
        ) : (
          <View style={styles.channels}>
            <ChipGroup>
              {REMINDER_CHANNELS.map((channel) => (
                <Chip
                  key={channel}
                  role="checkbox"
                  label={t(`reminderOffsets.channels.${channel}`)}
                  isSelected={reminderChannels.includes(channel)}
                  onPress={() => toggleChannel(channel)}
                />
              ))}
            </ChipGroup>
          </View>
        )}
      </RowGroup>
      {isAdding ? (
        <MenuSheet
          title={t('reminderOffsets.add')}
          items={REMINDER_OFFSETS.filter((offset) => !reminders.includes(offset)).map((offset) => ({
            label: getReminderLabel(offset),
            onPress: () => toggleReminder(offset),
          }))}
          onClose={() => setIsAdding(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  channels: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
