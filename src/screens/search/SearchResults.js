import { memo } from 'react';
import { useSelector } from 'react-redux';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Skeleton } from '../../components/Skeleton';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsContentLoading } from '../../store/search/selectors';
import { RelatedResults } from '../assistant/RelatedResults';
import { KindFilter } from './KindFilter';
import { SearchResultRow } from './SearchResultRow';

/** Each keystroke renders every mounted row again, so few are mounted outside the viewport. */
const DRAW_DISTANCE = 60;

/** A row then keeps its views from one query to the next. */
const getIndexKey = (result, index) => String(index);

function NoResults({ page, onShowAll }) {
  const { t } = useTranslation();
  const isLoading = useSelector(selectIsContentLoading);
  if (isLoading) return <Skeleton rowCount={3} />;
  const hasOtherKinds = Object.keys(page.countByCollection).length > 0;
  return (
    <EmptyState
      icon="text-search"
      tone="neutral"
      title={t('search.noMatchTitle')}
      message={hasOtherKinds ? t('search.otherKindsMessage') : t('search.noMatchMessage')}
      actionLabel={hasOtherKinds ? t('search.showAll') : null}
      onAction={onShowAll}
    />
  );
}

/** Memoized, so that a keystroke renders only the field until its `page` arrives. */
export const SearchResults = memo(function SearchResults({
  page,
  collection,
  listRef,
  onSelectCollection,
  onEndReached,
}) {
  return (
    <>
      <KindFilter
        countByCollection={page.countByCollection}
        selectedCollection={collection}
        onSelect={onSelectCollection}
      />
      <List
        ref={listRef}
        data={page.results}
        keyExtractor={getIndexKey}
        drawDistance={DRAW_DISTANCE}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === page.results.length - 1}>
            <SearchResultRow result={item} />
          </CardSegment>
        )}
        ListFooterComponent={
          <RelatedResults query={page.query} collection={collection} shownResults={page.results}>
            {page.results.length === 0 ? (
              <NoResults page={page} onShowAll={() => onSelectCollection(null)} />
            ) : null}
          </RelatedResults>
        }
        keyboardDismissMode="on-drag"
        onEndReached={() => onEndReached(page.results.length)}
      />
    </>
  );
});
