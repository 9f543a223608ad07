import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { LinkButton } from '../../components/LinkButton';
import { MissingItemScreen } from '../../components/MissingItemScreen';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';
import { useCopyText } from '../../hooks/useCopyText';
import { useDocument } from '../../hooks/useDocuments';
import { useTranslation } from '../../hooks/useTranslation';
import { trashDocument } from '../../store/documents/edits';
import { selectDocument } from '../../store/documents/selectors';
import { restoreConflictCopy } from '../../store/sync/thunks';

function Version({ title, text, comparedText }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const highlightStyle = { backgroundColor: useTheme().colors.warningContainer };
  const comparedLines = new Set(comparedText.split('\n'));
  return (
    <>
      <SectionHeader title={title}>
        <LinkButton label={t('common.copy')} onPress={() => copyText(text)} />
      </SectionHeader>
      <Card isPadded>
        <Text selectable>
          {text.split('\n').map((line, index) => (
            <Text key={index} style={comparedLines.has(line) ? null : highlightStyle}>
              {index > 0 ? `\n${line}` : line}
            </Text>
          ))}
        </Text>
      </Card>
    </>
  );
}

export function ConflictCopyScreen({ navigation, route }) {
  const { copyId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const copy = useDocument('conflictCopies', copyId);
  const document = useSelector(
    (state) => copy && selectDocument(state, copy.collection, copy.documentId),
  );
  if (!copy) return <MissingItemScreen collection="conflictCopies" documentId={copyId} />;
  const currentText = document?.[copy.field] ?? '';

  function resolveConflict(action) {
    navigation.goBack();
    dispatch(action);
  }

  const footer = (
    <>
      {document ? (
        <Button
          label={t('sync.useOther')}
          onPress={() => resolveConflict(restoreConflictCopy(copy))}
        />
      ) : null}
      <Button
        variant="tonal"
        label={document ? t('sync.keepCurrent') : t('common.delete')}
        onPress={() => resolveConflict(trashDocument('conflictCopies', copyId))}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('sync.compareTitle')} />} footer={footer}>
      <ScrollContent>
        <Text color="onSurfaceVariant" style={styles.message}>
          {t('sync.compareMessage')}
        </Text>
        {document ? (
          <Version title={t('sync.currentVersion')} text={currentText} comparedText={copy.text} />
        ) : null}
        <Version title={t('sync.otherVersion')} text={copy.text} comparedText={currentText} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: SPACE.xs } });
