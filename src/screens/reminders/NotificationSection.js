import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { REMINDER_CHANNELS } from '../../../functions/domain/calendar/collections';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ChoiceSheet } from '../../components/MenuSheet';
import { REMINDER_OFFSETS } from '../../components/ReminderFields';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useReminderLabel } from '../../hooks/useReminderLabel';
import { useTranslation } from '../../hooks/useTranslation';
import { selectDefaultReminders } from '../../store/reminders/reminderSelectors';
import { setChannelEnabled, setDefaultOffset } from '../../store/reminders/reminderThunks';
import { PermissionBanner } from './PermissionBanner';

const CHANNEL_ICONS = { push: 'bell-outline', email: 'email-outline' };

export function NotificationSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getReminderLabel = useReminderLabel();
  const { reminders, reminderChannels } = useSelector(selectDefaultReminders);
  const [isChoosingOffset, setIsChoosingOffset] = useState(false);
  const isEmailEnabled = reminderChannels.includes('email');

  return (
    <>
      <SectionHeader title={t('reminders.sectionTitle')} />
      <PermissionBanner />
      <RowGroup>
        {REMINDER_CHANNELS.map((channel) => (
          <SwitchRow
            key={channel}
            icon={CHANNEL_ICONS[channel]}
            title={t(`reminders.channels.${channel}`)}
            subtitle={channel === 'email' && !isEmailEnabled ? t('reminders.emailOffHint') : null}
            value={reminderChannels.includes(channel)}
            onChange={(isEnabled) => dispatch(setChannelEnabled(channel, isEnabled))}
          />
        ))}
        <ListRow
          icon="alarm"
          title={t('reminders.defaultOffset')}
          subtitle={getReminderLabel(reminders[0])}
          hasChevron
          onPress={() => setIsChoosingOffset(true)}
        />
      </RowGroup>
      {isChoosingOffset ? (
        <ChoiceSheet
          title={t('reminders.defaultOffset')}
          values={REMINDER_OFFSETS}
          selectedValue={reminders[0]}
          getLabel={getReminderLabel}
          onSelect={(offset) => dispatch(setDefaultOffset(offset))}
          onClose={() => setIsChoosingOffset(false)}
        />
      ) : null}
    </>
  );
}
