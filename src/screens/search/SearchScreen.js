import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useSearchPage } from './useSearchPage';

const PAGE_SIZE = 20;

export function SearchScreen() {
  const { t } = useTranslation();
  const [request, setRequest] = useState({ query: '', collection: null, limit: PAGE_SIZE });
  const page = useSearchPage(request);
  const listRef = useRef(null);

  const changeRequest = useCallback((changes) => {
    setRequest((current) => ({ ...current, ...changes, limit: PAGE_SIZE }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);
  const handleSelectCollection = useCallback(
    (collection) => changeRequest({ collection }),
    [changeRequest],
  );
  const handleEndReached = useCallback((resultCount) => {
    setRequest((current) =>
      resultCount < current.limit ? current : { ...current, limit: current.limit + PAGE_SIZE },
    );
  }, []);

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
      <SearchResults
        page={page}
        collection={request.collection}
        listRef={listRef}
        onSelectCollection={handleSelectCollection}
        onEndReached={handleEndReached}
      />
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
