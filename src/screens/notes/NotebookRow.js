import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { DEFAULT_NOTEBOOK_ID } from '../../../functions/domain/notes/collections';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useIsLoading } from '../../hooks/useDocuments';
import { useTranslation } from '../../hooks/useTranslation';
import { selectNotebookNotes } from '../../store/notes/selectors';
import { pickTone } from '../../utils/pickTone';

export function NotebookRow({ notebook, onMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const noteCount = useSelector((state) => selectNotebookNotes(state, notebook.id).length);
  const isCountPending = useIsLoading('notes') && noteCount === 0;
  const isDefault = notebook.id === DEFAULT_NOTEBOOK_ID;
  const menuButton = (
    <IconButton
      icon="dots-vertical"
      color="onSurfaceVariant"
      size={22}
      label={t('common.optionsFor', { name: notebook.name })}
      onPress={() => onMenu(notebook)}
    />
  );
  return (
    <ListRow
      leading={
        <IconTile icon="notebook-outline" tone={isDefault ? 'neutral' : pickTone(notebook.id)} />
      }
      title={notebook.name}
      subtitle={
        isCountPending ? t('common.loading') : t('notebooks.noteCount', { count: noteCount })
      }
      hasChevron={isDefault}
      endControl={isDefault ? null : menuButton}
      onPress={() => navigation.navigate('Notebook', { notebookId: notebook.id })}
    />
  );
}
