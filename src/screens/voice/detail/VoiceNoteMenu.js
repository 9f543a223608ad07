import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { titleSchema } from '../../../../functions/domain/fields';
import { LOCALES } from '../../../../functions/domain/members/collections';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { MenuSheet } from '../../../components/MenuSheet';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { trashDocument, updateDocument } from '../../../store/documents/edits';
import { transcribeAgain } from '../../../store/voice/voiceNoteThunks';

export function VoiceNoteMenu({ voiceNote, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [step, setStep] = useState({ name: 'menu' });
  const { id, title, lang, status, segments } = voiceNote;
  const isProcessing = status === 'transcribing' || status === 'summarizing';
  const getLanguageName = (code) => t(`voice.languages.${code}`);

  function applyLanguage(chosenLang) {
    const isProcessed = status === 'ready' || status === 'failed';
    dispatch(
      isProcessed
        ? transcribeAgain(id, chosenLang)
        : updateDocument('voiceNotes', id, { lang: chosenLang }),
    );
    onClose();
  }

  function handleDelete() {
    navigation.goBack();
    dispatch(trashDocument('voiceNotes', id));
  }

  if (step.name === 'rename') {
    return (
      <TextPromptSheet
        title={t('common.rename')}
        label={t('voice.titleLabel')}
        schema={titleSchema}
        initialText={title}
        selectTextOnFocus
        onSubmit={(text) => dispatch(updateDocument('voiceNotes', id, { title: text }))}
        onClose={onClose}
      />
    );
  }
  if (step.name === 'language') {
    const items = LOCALES.map((code) => ({
      label: getLanguageName(code),
      isSelected: code === lang,
      staysOpen: true,
      onPress: () =>
        segments?.length > 0 ? setStep({ name: 'confirm', code }) : applyLanguage(code),
    }));
    return (
      <MenuSheet key={step.name} title={t('voice.language')} items={items} onClose={onClose} />
    );
  }
  if (step.name === 'confirm') {
    return (
      <ConfirmDialog
        title={t(`voice.transcribeAgainTitles.${step.code}`)}
        message={t('voice.transcribeAgainMessage')}
        confirmLabel={t('voice.transcribeAgain')}
        isDestructive={false}
        onConfirm={() => applyLanguage(step.code)}
        onClose={onClose}
      />
    );
  }
  const items = [
    {
      icon: 'pencil-outline',
      label: t('common.rename'),
      staysOpen: true,
      onPress: () => setStep({ name: 'rename' }),
    },
    !isProcessing && {
      icon: 'translate',
      label: t('voice.language'),
      subtitle: getLanguageName(lang),
      staysOpen: true,
      onPress: () => setStep({ name: 'language' }),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: handleDelete,
    },
  ];
  return <MenuSheet key={step.name} title={title} items={items} onClose={onClose} />;
}
