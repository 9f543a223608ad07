import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsContentLoading } from '../../store/search/selectors';
import { RelatedResults } from '../assistant/RelatedResults';
import { KindFilter } from './KindFilter';
import { SearchField } from './SearchField';
import { SearchResultRow } from './SearchResultRow';
import { useSearchPage } from './useSearchPage';

const PAGE_SIZE = 20;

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

export function SearchScreen() {
  const { t } = useTranslation();
  const [request, setRequest] = useState({ query: '', collection: null, limit: PAGE_SIZE });
  const page = useSearchPage(request);
  const listRef = useRef(null);

  function changeRequest(changes) {
    setRequest({ ...request, ...changes, limit: PAGE_SIZE });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function handleEndReached() {
    if (page.results.length < request.limit) return;
    setRequest({ ...request, limit: request.limit + PAGE_SIZE });
  }

  function renderContent() {
    if (!page && request.query) return <Skeleton rowCount={3} style={styles.skeleton} />;
    if (!page?.query.trim()) {
      return (
        <EmptyState
          icon="magnify"
          title={t('search.introTitle')}
          message={t('search.introMessage')}
        />
      );
    }
    return (
      <>
        <KindFilter
          countByCollection={page.countByCollection}
          selectedCollection={request.collection}
          onSelect={(collection) => changeRequest({ collection })}
        />
        <List
          ref={listRef}
          data={page.results}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === page.results.length - 1}>
              <SearchResultRow result={item} />
            </CardSegment>
          )}
          ListFooterComponent={
            <RelatedResults
              query={page.query}
              collection={request.collection}
              shownResults={page.results}
            >
              {page.results.length === 0 ? (
                <NoResults page={page} onShowAll={() => changeRequest({ collection: null })} />
              ) : null}
            </RelatedResults>
          }
          keyboardDismissMode="on-drag"
          onEndReached={handleEndReached}
        />
      </>
    );
  }

  return (
    <Screen
      header={<SearchField query={request.query} onChange={(query) => changeRequest({ query })} />}
      hasSyncBanner={false}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        {renderContent()}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, skeleton: { margin: SPACE.lg } });
