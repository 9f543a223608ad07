import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { INVITATION_LIFETIME_DAYS } from '../../../functions/domain/access/schemas';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';

export function InviteResult({ header, result: { invitedCount, skippedAddresses } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasInvited = invitedCount > 0;
  return (
    <Screen
      header={header}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon={hasInvited ? 'email-check-outline' : 'email-alert-outline'}
        tone={hasInvited ? 'success' : 'warning'}
        title={t('invite.sentTitle', { count: invitedCount })}
        message={
          hasInvited
            ? t('invite.sentMessage', { count: INVITATION_LIFETIME_DAYS })
            : t('invite.nothingSentMessage')
        }
      >
        {skippedAddresses.length > 0 ? (
          <RowGroup style={styles.skippedAddresses}>
            {skippedAddresses.map(({ email, status }) => (
              <ListRow
                key={email}
                icon="email-off-outline"
                isTitleAddress
                title={email}
                subtitle={t(`invite.skipped.${status}`)}
              />
            ))}
          </RowGroup>
        ) : null}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skippedAddresses: { alignSelf: 'stretch', marginTop: SPACE.md },
});
