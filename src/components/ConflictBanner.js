import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useTranslation } from '../hooks/useTranslation';
import { selectList } from '../store/documents/selectors';
import { Banner } from './Banner';

/** Links to the latest conflict copy of the document, if it has one. */
export function ConflictBanner({ documentId, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copy = useSelector(
    (state) => selectList(state, 'conflictCopies', 'byDocument', documentId)[0],
  );
  if (!copy) return null;
  return (
    <Banner
      tone="warning"
      icon="source-branch"
      message={t('sync.conflictBanner')}
      actionLabel={t('sync.compare')}
      onAction={() => navigation.navigate('ConflictCopy', { copyId: copy.id })}
      style={style}
    />
  );
}
