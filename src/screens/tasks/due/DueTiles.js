import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACE } from '../../../constants/layout';
import { useIsLoading } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectDueCounts } from '../../../store/tasks/dueSelectors';
import { DUE_LIST_APPEARANCE } from '../taskAppearance';

export function DueTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useSelector(selectDueCounts);
  const isLoading = useIsLoading('tasks');
  return (
    <View style={styles.tiles}>
      {Object.entries(DUE_LIST_APPEARANCE).map(([listName, { icon, color }]) => (
        <Card key={listName} style={styles.tile}>
          <Touchable
            accessibilityLabel={`${t(`due.lists.${listName}`)}, ${counts[listName]}`}
            onPress={() => navigation.navigate('DueList', { listName })}
            style={styles.content}
          >
            <View style={styles.summary}>
              <Icon name={icon} color={color} />
              <Text
                variant={counts[listName] < 100 ? 'titleLarge' : 'titleSmall'}
                isTabular
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.count}
              >
                {isLoading && counts[listName] === 0 ? '–' : counts[listName]}
              </Text>
            </View>
            <Text
              variant="labelMedium"
              color="onSurfaceVariant"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`due.lists.${listName}`)}
            </Text>
          </Touchable>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 10 },
  tile: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-between', padding: SPACE.md, gap: 2 },
  summary: { minHeight: 28, flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1, textAlign: 'right' },
});
