import { useSelector } from 'react-redux';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { selectList } from '../../store/documents/selectors';
import { selectPendingCount, selectRefusedEntries } from '../../store/sync/syncSlice';
import { RefusedChangeCard } from './RefusedChangeCard';

export function SyncReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const pendingCount = useSelector(selectPendingCount);
  const refusedEntries = useSelector(selectRefusedEntries);
  const copies = useSelector((state) => selectList(state, 'conflictCopies', 'byDocument'));
  const header = (
    <Header
      title={t('sync.title')}
      caption={pendingCount > 0 ? t('sync.pending', { count: pendingCount }) : null}
    />
  );

  if (refusedEntries.length + copies.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} hasSyncBanner={false}>
      <ScrollContent>
        {refusedEntries.length > 0 ? <SectionHeader title={t('sync.refusedSection')} /> : null}
        {refusedEntries.map((entry) => (
          <RefusedChangeCard key={entry.id} entry={entry} />
        ))}
        {copies.length > 0 ? (
          <>
            <SectionHeader title={t('sync.conflictSection')} />
            <RowGroup>
              {copies.map((copy) => (
                <ListRow
                  key={copy.id}
                  leading={<IconTile icon="source-branch" tone="warning" />}
                  title={copy.text.slice(0, 200)}
                  subtitle={`${t(`items.${copy.collection}.name`)} · ${formatDateTime(copy.createdAt)}`}
                  hasChevron
                  onPress={() => navigation.navigate('ConflictCopy', { copyId: copy.id })}
                />
              ))}
            </RowGroup>
          </>
        ) : null}
      </ScrollContent>
    </Screen>
  );
}
