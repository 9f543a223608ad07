import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { MenuSheet } from '../../../components/MenuSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { trashDocument } from '../../../store/documents/edits';
import { ExportSheet } from '../ExportSheet';

export function ScriptMenu({ script, hasSlides, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isExporting, setIsExporting] = useState(false);

  if (isExporting) return <ExportSheet scriptId={script.id} onClose={onClose} />;
  const items = [
    hasSlides && {
      icon: 'play-outline',
      label: t('scripts.present'),
      onPress: () => navigation.navigate('Presentation', { scriptId: script.id }),
    },
    hasSlides && {
      icon: 'export-variant',
      label: t('scripts.export.title'),
      staysOpen: true,
      onPress: () => setIsExporting(true),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => dispatch(trashDocument('scripts', script.id)),
    },
  ];
  return <MenuSheet title={script.title} items={items} onClose={onClose} />;
}
