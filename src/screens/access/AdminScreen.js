import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { SPACE } from '../../constants/layout';
import { useOrgList } from '../../hooks/useOrgList';
import { useTranslation } from '../../hooks/useTranslation';
import { selectOrgList } from '../../store/access/accessSlice';
import { selectProfile } from '../../store/session/selectors';
import { selectIsConnected } from '../../store/sync/syncSlice';
import { InvitationList } from './InvitationList';
import { MemberList } from './MemberList';
import { RequestList } from './RequestList';

const LIST_COMPONENTS = { members: MemberList, invitations: InvitationList, requests: RequestList };

const UNAVAILABLE_APPEARANCES = {
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

function TabContent({ listName, list: { items, status, retry } }) {
  const { t } = useTranslation();
  const ListComponent = LIST_COMPONENTS[listName];
  if (status === 'ready') return <ListComponent items={items} />;
  if (status === 'loading') return <Skeleton style={styles.block} />;
  return (
    <EmptyState
      {...UNAVAILABLE_APPEARANCES[status]}
      title={t(`admin.${status}.title`)}
      message={t(`admin.${status}.message`)}
      actionLabel={status === 'failed' ? t('common.retry') : undefined}
      onAction={retry}
    />
  );
}

function AdminTabs({ listName, onListNameChange }) {
  const { t } = useTranslation();
  const isConnected = useSelector(selectIsConnected);
  const lists = {
    members: useOrgList('members'),
    invitations: useOrgList('invitations'),
    requests: useOrgList('requests'),
  };
  const options = Object.entries(lists).map(([value, { items }]) => ({
    value,
    label: t(`admin.tabs.${value}`) + (items.length > 0 ? ` ${items.length}` : ''),
  }));
  return (
    <>
      <SegmentedControl
        options={options}
        value={listName}
        onChange={onListNameChange}
        style={styles.block}
      />
      {!isConnected && lists[listName].status === 'ready' ? (
        <Banner
          {...UNAVAILABLE_APPEARANCES.offline}
          message={t('admin.offline.title')}
          style={styles.block}
        />
      ) : null}
      <TabContent listName={listName} list={lists[listName]} />
    </>
  );
}

export function AdminScreen({ navigation }) {
  const { t } = useTranslation();
  const { role } = useSelector(selectProfile);
  const hasRequests = useSelector((state) => selectOrgList(state, 'requests').items.length > 0);
  const [listName, setListName] = useState(hasRequests ? 'requests' : 'members');
  const header = <Header title={t('admin.title')} />;

  if (role !== 'admin') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="shield-lock-outline"
          title={t('admin.denied.title')}
          message={t('admin.denied.message')}
          actionLabel={t('common.back')}
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  function handleInvite() {
    setListName('invitations');
    navigation.navigate('Invite');
  }

  return (
    <Screen
      header={header}
      hasSyncBanner={false}
      footer={
        <Button icon="account-plus-outline" label={t('admin.invite')} onPress={handleInvite} />
      }
    >
      <AdminTabs listName={listName} onListNameChange={setListName} />
    </Screen>
  );
}

const styles = StyleSheet.create({ block: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md } });
