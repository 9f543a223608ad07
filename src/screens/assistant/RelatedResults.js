import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_QUERY_LENGTH } from '../../../functions/domain/assistant/collections';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { ITEM_KINDS } from '../../constants/itemKinds';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { callFunction } from '../../store/callFunction';
import { selectIsConnected } from '../../store/sync/syncSlice';
import { AssistantBanner } from './AssistantBanner';
import { getCitationTitle, useOpenCitation } from './citations';

const DEBOUNCE_MS = 500;
const MIN_QUERY_LENGTH = 3;
const MAX_ROW_COUNT = 4;

/** Returns the items related to `query`. There are none while it loads, or if the request fails. */
function useRelatedItems(query) {
  const dispatch = useDispatch();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (query.length < MIN_QUERY_LENGTH) return undefined;
    let isCurrent = true;
    const timer = setTimeout(() => {
      dispatch(callFunction('findRelatedItems', { query: query.slice(0, MAX_QUERY_LENGTH) })).then(
        ({ items }) => isCurrent && setResult({ query, items }),
        () => {},
      );
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, query]);

  return result?.query === query ? result.items : [];
}

/**
 * Follows the on-device `shownResults` of a search, limited to `collection` if one is selected.
 * `children` is shown while there is nothing related.
 */
export function RelatedResults({ query, collection, shownResults, children }) {
  const isConnected = useSelector(selectIsConnected);
  const { t } = useTranslation();
  const openCitation = useOpenCitation();
  const items = useRelatedItems(isConnected ? query.trim() : '')
    .filter((item) => !collection || item.collection === collection)
    .filter((item) => !shownResults.some(({ document }) => document.id === item.id))
    .slice(0, MAX_ROW_COUNT);

  return (
    <View style={styles.container}>
      {items.length > 0 ? (
        <View>
          <SectionHeader title={t('assistant.related')} />
          <RowGroup>
            {items.map((item) => (
              <ListRow
                key={item.id}
                leading={
                  <IconTile
                    icon={ITEM_KINDS[item.collection].icon}
                    tone={ITEM_KINDS[item.collection].tone}
                  />
                }
                title={getCitationTitle(item)}
                subtitle={
                  item.snippet === item.title ? t(`items.${item.collection}.name`) : item.snippet
                }
                onPress={() => openCitation(item)}
              />
            ))}
          </RowGroup>
        </View>
      ) : (
        children
      )}
      {isConnected ? <AssistantBanner question={query.trim()} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACE.md, paddingTop: SPACE.md } });
