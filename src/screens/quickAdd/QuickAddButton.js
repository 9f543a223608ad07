import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { useTranslation } from '../../hooks/useTranslation';
import { QuickAddSheet } from './QuickAddSheet';

export function QuickAddButton({ defaults }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton label={t('quickAdd.open')} onPress={() => setIsOpen(true)} />
      {isOpen ? <QuickAddSheet defaults={defaults} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
