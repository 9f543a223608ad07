import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useIsLoading } from '../hooks/useDocuments';
import { useTranslation } from '../hooks/useTranslation';
import { selectDocument } from '../store/documents/selectors';
import { restoreDocument } from '../store/trash/thunks';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen, ScrollContent } from './Screen';
import { Skeleton } from './Skeleton';

/** Replaces a detail screen whose document is still loading, is in Trash or was deleted. */
export function MissingItemScreen({ collection, documentId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isLoading = useIsLoading(collection);
  const isTrashed = useSelector((state) => selectDocument(state, collection, documentId) !== null);

  function renderContent() {
    if (isTrashed) {
      const handleRestore = () => dispatch(restoreDocument(collection, documentId));
      return (
        <EmptyState
          icon="trash-can-outline"
          tone="neutral"
          title={t('common.trashedTitle')}
          message={t('common.trashedMessage')}
          actionLabel={t('common.restore')}
          onAction={handleRestore}
        />
      );
    }
    if (isLoading)
      return (
        <ScrollContent>
          <Skeleton />
        </ScrollContent>
      );
    return (
      <EmptyState
        icon="file-hidden"
        tone="neutral"
        title={t('common.missingTitle')}
        message={t('common.missingMessage')}
        actionLabel={t('common.close')}
        onAction={() => navigation.goBack()}
      />
    );
  }

  return <Screen header={<Header />}>{renderContent()}</Screen>;
}
