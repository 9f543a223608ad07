import { useEffect, useEffectEvent, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { LinkButton } from '../../../components/LinkButton';
import { ChoiceRow } from '../../../components/ScheduleFields';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SearchableChoiceSheet } from '../../../components/SearchableChoiceSheet';
import { Skeleton } from '../../../components/Skeleton';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useRequest } from '../../../hooks/useRequest';
import { useTranslation } from '../../../hooks/useTranslation';
import { loadHolidayCountries } from '../../../store/calendar/holidayThunks';
import {
  selectHolidayArea,
  selectShowsHolidays,
} from '../../../store/calendar/preferenceSelectors';
import { updateProfile } from '../../../store/session/profileThunks';
import { UpcomingHolidays } from './UpcomingHolidays';

const LICENSE_URL = 'https://github.com/commenthol/date-holidays/blob/master/LICENSE';
const SUGGESTED_COUNTRY_CODES = ['ES', 'PT', 'FR', 'DE', 'IT', 'GB'];

const findByCode = (areas, code) => areas.find((area) => area.code === code);
const toOption = ({ code, name }) => ({ value: code, label: name });

function listCountryOptions(countries, selectedCode) {
  const firstCountries = [selectedCode, ...SUGGESTED_COUNTRY_CODES].flatMap(
    (code) => findByCode(countries, code) ?? [],
  );
  return [...new Set([...firstCountries, ...countries])].map(toOption);
}

function AreaRows({ countries, onSave }) {
  const { t } = useTranslation();
  const area = useSelector(selectHolidayArea);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const country = findByCode(countries, area?.countryCode);

  function saveArea(countryCode, regionCode) {
    const { name, regions } = findByCode(countries, countryCode);
    const names = [name, findByCode(regions, regionCode)?.name].filter(Boolean);
    onSave({
      holidayArea: { countryCode, regionCode, name: names.join(' · ') },
      showsHolidays: true,
    });
  }

  return (
    <>
      <RowGroup>
        <ChoiceRow
          icon="flag-outline"
          label={t('holidays.country')}
          value={country?.name ?? t('holidays.choose')}
          onPress={() => setOpenSheet('country')}
        />
        {country?.regions.length > 0 ? (
          <ChoiceRow
            icon="map-marker-outline"
            label={t('holidays.region')}
            value={findByCode(country.regions, area.regionCode)?.name ?? t('holidays.wholeCountry')}
            onPress={() => setOpenSheet('region')}
          />
        ) : null}
      </RowGroup>
      {openSheet === 'country' ? (
        <SearchableChoiceSheet
          title={t('holidays.country')}
          searchLabel={t('holidays.searchCountries')}
          options={listCountryOptions(countries, country?.code)}
          selectedValue={country?.code}
          onSelect={(code) => saveArea(code, code === country?.code ? area.regionCode : null)}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'region' ? (
        <SearchableChoiceSheet
          title={t('holidays.region')}
          searchLabel={t('holidays.searchRegions')}
          options={[{ code: null, name: t('holidays.wholeCountry') }, ...country.regions].map(
            toOption,
          )}
          selectedValue={area.regionCode}
          onSelect={(code) => saveArea(country.code, code)}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}

export function HolidaysScreen() {
  const { t, locale } = useTranslation();
  const dispatch = useDispatch();
  const hasArea = useSelector(selectHolidayArea) !== null;
  const isShown = useSelector(selectShowsHolidays);
  const [countries, setCountries] = useState(null);
  const loading = useRequest(async () =>
    setCountries(await dispatch(loadHolidayCountries(locale))),
  );
  const loadCountries = useEffectEvent(loading.run);
  useEffect(() => {
    loadCountries();
  }, []);
  const savePreferences = (preferences) => dispatch(updateProfile({ preferences }));

  function renderArea() {
    if (countries) return <AreaRows countries={countries} onSave={savePreferences} />;
    if (!loading.errorMessage) return <Skeleton rowCount={2} />;
    return (
      <Banner
        message={loading.errorMessage}
        actionLabel={t('common.retry')}
        onAction={loading.run}
      />
    );
  }

  return (
    <Screen header={<Header title={t('holidays.title')} />}>
      <ScrollContent style={styles.content}>
        {hasArea ? (
          <RowGroup>
            <SwitchRow
              icon="calendar-star"
              title={t('holidays.show')}
              value={isShown}
              onChange={(showsHolidays) => savePreferences({ showsHolidays })}
            />
          </RowGroup>
        ) : (
          <Text color="onSurfaceVariant">{t('holidays.introduction')}</Text>
        )}
        {renderArea()}
        <UpcomingHolidays />
        <View style={styles.credit}>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t('holidays.credit')}
          </Text>
          <LinkButton
            role="link"
            label={t('holidays.license')}
            onPress={() => Linking.openURL(LICENSE_URL)}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md },
  credit: { alignItems: 'flex-start' },
});
