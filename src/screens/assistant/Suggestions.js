import { StyleSheet } from 'react-native';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';

const SUGGESTION_ICONS = {
  due: 'checkbox-marked-circle-outline',
  meetings: 'calendar-outline',
  day: 'weather-sunny',
  lastMeeting: 'account-group-outline',
};

/** Fills an empty thread with first questions. */
export function Suggestions({ isDisabled, onAsk }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="creation"
      tone="assistant"
      title={t('assistant.banner')}
      message={t('assistant.intro')}
    >
      <RowGroup style={styles.group}>
        {Object.entries(SUGGESTION_ICONS).map(([name, icon]) => {
          const question = t(`assistant.suggestions.${name}`);
          return (
            <ListRow
              key={name}
              icon={icon}
              title={question}
              disabled={isDisabled}
              onPress={() => onAsk(question)}
            />
          );
        })}
      </RowGroup>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  group: { alignSelf: 'stretch', marginTop: SPACE.md, marginHorizontal: -SPACE.lg },
});
