import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { TabHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Skeleton } from '../../../components/Skeleton';
import { SPACE } from '../../../constants/layout';
import { useIsLoading } from '../../../hooks/useDocuments';
import { useRequest } from '../../../hooks/useRequest';
import { useTranslation } from '../../../hooks/useTranslation';
import { pickInvitation } from '../../../store/meetings/requestThunks';
import { selectMeetingLists } from '../../../store/meetings/selectors';
import { SearchButton } from '../../search/SearchButton';
import { MeetingRow } from './MeetingRow';

const PERIODS = ['upcoming', 'past'];

export function MeetingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [period, setPeriod] = useState('upcoming');
  const lists = useSelector(selectMeetingLists);
  const isLoading = useIsLoading('meetings');
  const meetings = lists[period];
  const openEditor = () => navigation.navigate('MeetingEditor');
  const importing = useRequest(async () => {
    const preview = await dispatch(pickInvitation());
    if (preview) navigation.navigate(preview.draft ? 'MeetingEditor' : 'MeetingImport', preview);
  });

  function renderContent() {
    if (meetings.length > 0) {
      return (
        <List
          key={period}
          data={meetings}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === meetings.length - 1}>
              <MeetingRow meeting={item} />
            </CardSegment>
          )}
        />
      );
    }
    if (isLoading) return <Skeleton style={styles.block} />;
    const isAccountEmpty = lists.upcoming.length + lists.past.length === 0;
    return (
      <EmptyState
        icon="account-group-outline"
        title={t(`meetings.empty.${isAccountEmpty ? 'all' : period}`)}
        message={t('meetings.empty.message')}
        actionLabel={t('meetings.new')}
        onAction={openEditor}
      >
        <Button
          variant="text"
          isCompact
          label={t('meetings.import.action')}
          onPress={() => importing.run()}
        />
      </EmptyState>
    );
  }

  const header = (
    <TabHeader title={t('tabs.meetings')}>
      <SearchButton />
      <IconButton
        icon="tray-arrow-down"
        label={t('meetings.import.action')}
        onPress={() => importing.run()}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <SegmentedControl
        options={PERIODS.map((value) => ({ value, label: t(`meetings.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
        style={styles.block}
      />
      {importing.isPending ? (
        <Banner
          tone="primary"
          icon="file-search-outline"
          message={t('meetings.import.reading')}
          style={styles.block}
        />
      ) : null}
      {importing.errorMessage ? (
        <Banner message={importing.errorMessage} style={styles.block} />
      ) : null}
      {renderContent()}
      {meetings.length > 0 ? <ActionButton label={t('meetings.new')} onPress={openEditor} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
});
