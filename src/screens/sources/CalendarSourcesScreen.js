import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Card, RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { useIsLoading } from '../../hooks/useDocuments';
import { useRequest } from '../../hooks/useRequest';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSources } from '../../store/sources/sourceSelectors';
import { refreshSource } from '../../store/sources/sourceThunks';
import { HolidaysRow } from '../calendar/holidays/HolidaysRow';
import { SourceCard } from './SourceCard';

const NEW_SOURCE_KINDS = [
  { kind: 'caldav', routeName: 'AddCalDav', icon: 'account-sync-outline', tone: 'primary' },
  { kind: 'ics', routeName: 'AddSubscription', icon: 'link-variant', tone: 'success' },
];

function RefreshButton({ isPending, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return isPending ? (
    <ActivityIndicator
      accessibilityLabel={t('sources.syncing')}
      color={colors.primary}
      style={styles.spinner}
    />
  ) : (
    <IconButton icon="refresh" label={t('sources.syncAll')} onPress={onPress} />
  );
}

export function CalendarSourcesScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const sources = useSelector(selectSources);
  const isLoading = useIsLoading('calendarSources');
  const refreshing = useRequest(() =>
    Promise.all(sources.map(({ id }) => dispatch(refreshSource(id)))),
  );

  return (
    <Screen
      header={
        <Header title={t('sources.title')}>
          {sources.length > 0 ? (
            <RefreshButton isPending={refreshing.isPending} onPress={refreshing.run} />
          ) : null}
        </Header>
      }
    >
      <ScrollContent>
        <View style={styles.cards}>
          {refreshing.errorMessage ? <Banner message={refreshing.errorMessage} /> : null}
          {isLoading && sources.length === 0 ? <Skeleton rowCount={2} /> : null}
          {sources.map((source) => (
            <SourceCard key={source.id} source={source} />
          ))}
          <Card>
            <HolidaysRow />
          </Card>
        </View>
        <SectionHeader title={t('sources.addTitle')} />
        <RowGroup>
          {NEW_SOURCE_KINDS.map(({ kind, routeName, icon, tone }) => (
            <ListRow
              key={kind}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`sources.${kind}.title`)}
              subtitle={t(`sources.${kind}.examples`)}
              hasChevron
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </RowGroup>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.note}>
          {t('sources.readOnlyNote')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.md },
  spinner: { width: MIN_TOUCH_SIZE },
  note: { padding: SPACE.md },
});
