import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectDefaultReminders } from '../../store/reminders/reminderSelectors';
import { selectHasPushReminders, selectIsPushBlocked } from '../../store/reminders/remindersSlice';
import { switchToEmailOnly } from '../../store/reminders/reminderThunks';

const selectIsBannerVisible = (state) =>
  selectIsPushBlocked(state) &&
  selectHasPushReminders(state) &&
  selectDefaultReminders(state).reminderChannels.includes('push');

/** Offers email only, while the phone blocks reminders that are due by push. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { pushService } = useServices();
  if (!useSelector(selectIsBannerVisible)) return null;

  return (
    <Card role="alert" style={styles.card}>
      <ListRow
        leading={<IconTile icon="bell-off-outline" tone="warning" />}
        title={t('reminders.blockedTitle')}
        subtitle={t('reminders.blockedMessage')}
        subtitleLineCount={0}
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          isCompact
          label={t('reminders.openSystemSettings')}
          onPress={() => pushService.openSystemSettings()}
          style={styles.action}
        />
        <Button
          variant="tonal"
          isCompact
          label={t('reminders.emailOnly')}
          onPress={() => dispatch(switchToEmailOnly())}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md, paddingTop: SPACE.xs },
  actions: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, paddingTop: 0 },
  action: { flex: 1 },
});
