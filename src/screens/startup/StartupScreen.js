import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Screen, ScrollContent } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSessionStatus, selectUid } from '../../store/session/sessionSlice';
import { closeSession, openSession } from '../../store/session/sessionThunks';
import { selectIsConnected, selectIsLoading } from '../../store/sync/syncSlice';

const FAILURES = {
  storage: {
    icon: 'database-alert-outline',
    tone: 'error',
    titleKey: 'startup.storageTitle',
    messageKey: 'startup.storageMessage',
  },
  offline: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    titleKey: 'startup.offlineTitle',
    messageKey: 'startup.offlineMessage',
  },
};

function selectFailure(state) {
  if (selectSessionStatus(state) === 'storageError') return FAILURES.storage;
  return selectIsConnected(state) || selectIsLoading(state, 'profile') ? null : FAILURES.offline;
}

/** Shown from sign-in or launch until the member's profile is available. */
export function StartupScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const uid = useSelector(selectUid);
  const failure = useSelector(selectFailure);

  if (!failure) {
    return (
      <Screen hasSyncBanner={false} header={<TabHeader />}>
        <ScrollContent>
          <Skeleton />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen hasSyncBanner={false}>
      <EmptyState
        icon={failure.icon}
        tone={failure.tone}
        title={t(failure.titleKey)}
        message={t(failure.messageKey)}
        actionLabel={t('common.retry')}
        onAction={() => dispatch(openSession(uid))}
      >
        <Button
          variant="text"
          label={t('settings.signOut')}
          onPress={() => dispatch(closeSession('expired'))}
        />
      </EmptyState>
    </Screen>
  );
}
