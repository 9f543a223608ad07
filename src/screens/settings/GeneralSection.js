import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { LOCALES } from '../../../functions/domain/members/collections';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ChoiceSheet } from '../../components/MenuSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { useTranslation } from '../../hooks/useTranslation';
import { APPEARANCES, selectAppearance } from '../../store/device/deviceSlice';
import { saveDeviceSettings } from '../../store/device/thunks';
import { setLocale } from '../../store/session/profileThunks';

export function GeneralSection() {
  const { t, locale } = useTranslation();
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const getLocaleLabel = (value) => t(`locales.${value}`);
  const getAppearanceLabel = (value) => t(`settings.appearances.${value}`);

  return (
    <>
      <SectionHeader title={t('settings.general')} />
      <RowGroup>
        <ListRow
          icon="translate"
          title={t('settings.language')}
          subtitle={getLocaleLabel(locale)}
          hasChevron
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="palette-outline"
          title={t('settings.appearance')}
          subtitle={getAppearanceLabel(appearance)}
          hasChevron
          onPress={() => setOpenSheet('appearance')}
        />
      </RowGroup>
      {openSheet === 'language' ? (
        <ChoiceSheet
          title={t('settings.language')}
          values={LOCALES}
          selectedValue={locale}
          getLabel={getLocaleLabel}
          onSelect={(value) => dispatch(setLocale(value))}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'appearance' ? (
        <ChoiceSheet
          title={t('settings.appearance')}
          values={APPEARANCES}
          selectedValue={appearance}
          getLabel={getAppearanceLabel}
          onSelect={(value) => dispatch(saveDeviceSettings({ appearance: value }))}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
