import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { AdminActionDialog } from './AdminActionDialog';
import { useAdminAction } from './useAdminAction';

function RequestCard({ request: { id, name, email, company, note }, onReject }) {
  const { t } = useTranslation();
  const approval = useAdminAction();
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.row}>
        <Avatar name={name} />
        <View style={styles.fill}>
          <Text variant="titleSmall">{name}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">{`${email} · ${company}`}</Text>
        </View>
      </View>
      {note ? <Text color="onSurfaceVariant">{note}</Text> : null}
      {approval.errorMessage ? <Banner message={approval.errorMessage} /> : null}
      <View style={styles.row}>
        <Button
          variant="text"
          isCompact
          label={t('admin.actions.reject.label')}
          onPress={() => onReject({ actionName: 'reject', targetId: id, name })}
          style={styles.fill}
        />
        <Button
          variant="tonal"
          isCompact
          label={t('admin.actions.approve.label')}
          isPending={approval.isPending}
          onPress={() => approval.run({ actionName: 'approve', targetId: id, name })}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

export function RequestList({ items }) {
  const { t } = useTranslation();
  const [rejection, setRejection] = useState(null);
  // The key stops a recycled row from keeping another request's approval state.
  const renderCard = ({ item }) => (
    <RequestCard key={item.id} request={item} onReject={setRejection} />
  );
  return (
    <>
      {items.length > 0 ? (
        <List data={items} renderItem={renderCard} />
      ) : (
        <EmptyState
          icon="account-clock-outline"
          title={t('admin.noRequests.title')}
          message={t('admin.noRequests.message')}
        />
      )}
      {rejection ? (
        <AdminActionDialog action={rejection} onClose={() => setRejection(null)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
});
