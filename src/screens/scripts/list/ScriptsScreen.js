import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { titleSchema } from '../../../../functions/domain/fields';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { List } from '../../../components/List';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useIsLoading } from '../../../hooks/useDocuments';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectIsOnline } from '../../../store/device/deviceSlice';
import { createDocument } from '../../../store/documents/edits';
import { selectList } from '../../../store/documents/selectors';
import { showToast } from '../../../store/toasts/toastsSlice';
import { ImportSheet } from './ImportSheet';
import { ScriptMenu } from './ScriptMenu';
import { ScriptRow } from './ScriptRow';

export function ScriptsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { files } = useServices();
  const scripts = useSelector((state) => selectList(state, 'scripts', 'byRecency'));
  const isOnline = useSelector(selectIsOnline);
  const isLoading = useIsLoading('scripts');
  const [isCreating, setIsCreating] = useState(false);
  const [importedFile, setImportedFile] = useState(null);
  const [menu, setMenu] = useState(null);

  function openNewScript(fields) {
    setImportedFile(null);
    navigation.navigate('Script', { scriptId: dispatch(createDocument('scripts', fields)) });
  }

  function handlePickFile() {
    setImportedFile(null);
    const showMessage = (messageKey) => dispatch(showToast({ messageKey }));
    if (isOnline) files.pickFile().then(setImportedFile, () => showMessage('errors.unknown'));
    else showMessage('scripts.import.needsConnection');
  }

  function renderContent() {
    if (scripts.length > 0) {
      return (
        <>
          <List
            data={scripts}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === scripts.length - 1}>
                <ScriptRow script={item} onMenu={setMenu} />
              </CardSegment>
            )}
          />
          <ActionButton label={t('scripts.new')} onPress={() => setIsCreating(true)} />
        </>
      );
    }
    if (isLoading) {
      return (
        <ScrollContent>
          <Skeleton rowCount={3} />
        </ScrollContent>
      );
    }
    return (
      <EmptyState
        icon="presentation"
        tone="warning"
        title={t('scripts.emptyTitle')}
        message={t('scripts.emptyMessage')}
        actionLabel={t('scripts.new')}
        onAction={() => setIsCreating(true)}
      >
        <Button variant="text" label={t('scripts.import.title')} onPress={handlePickFile} />
      </EmptyState>
    );
  }

  const header = (
    <Header title={t('more.scripts')}>
      <Button
        variant="text"
        isCompact
        icon="tray-arrow-down"
        label={t('scripts.import.action')}
        onPress={handlePickFile}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      {renderContent()}
      {isCreating ? (
        <TextPromptSheet
          title={t('scripts.new')}
          label={t('scripts.title')}
          schema={titleSchema}
          submitLabel={t('common.create')}
          onSubmit={(title) => openNewScript({ title })}
          onClose={() => setIsCreating(false)}
        />
      ) : null}
      {importedFile ? (
        <ImportSheet
          file={importedFile}
          onConverted={openNewScript}
          onPickFile={handlePickFile}
          onClose={() => setImportedFile(null)}
        />
      ) : null}
      {menu ? <ScriptMenu {...menu} onClose={() => setMenu(null)} /> : null}
    </Screen>
  );
}
