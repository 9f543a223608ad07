import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../../../functions/domain/dates';
import { TASK_PRIORITIES } from '../../../../functions/domain/tasks/collections';
import { EMPTY_FILTER } from '../../../../functions/domain/tasks/filters';
import { getTagKey, hasTag, toggleTag } from '../../../../functions/domain/tasks/tags';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { DateTimeChip } from '../../../components/DateTimeChip';
import { Sheet } from '../../../components/Sheet';
import { SPACE } from '../../../constants/layout';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { toggleItem } from '../../../utils/toggleItem';

function listTags(columns) {
  const tags = columns.flat().flatMap((task) => task.tags);
  const tagsByKey = new Map(tags.map((tag) => [getTagKey(tag), tag]));
  return [...tagsByKey.keys()].sort().map((key) => tagsByKey.get(key));
}

/** Edits `filter` live. `columns` holds all the project's tasks, whose tags it offers. */
export function FilterSheet({ filter, columns, matchCount, onChange, onClose }) {
  const { t } = useTranslation();
  const { today } = useDateFormat();
  const tags = useMemo(() => listTags(columns), [columns]);
  const changeFilter = (changes) => onChange({ ...filter, ...changes });
  const dueRanges = [
    { label: t('filters.anyDate'), dueFrom: null, dueTo: null },
    { label: t('filters.overdue'), dueFrom: null, dueTo: addDays(today, -1) },
    { label: t('dates.today'), dueFrom: today, dueTo: today },
    { label: t('filters.nextWeek'), dueFrom: today, dueTo: addDays(today, 6) },
  ];

  return (
    <Sheet title={t('filters.title')} onClose={onClose}>
      <ChipGroup title={t('tasks.priority')}>
        {TASK_PRIORITIES.map((priority) => (
          <Chip
            key={priority}
            role="checkbox"
            label={t(`tasks.priorities.${priority}`)}
            isSelected={filter.priorities.includes(priority)}
            onPress={() => changeFilter({ priorities: toggleItem(filter.priorities, priority) })}
          />
        ))}
      </ChipGroup>
      {tags.length > 0 ? (
        <ChipGroup title={t('tasks.tags')}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={tag}
              isSelected={hasTag(filter.tags, tag)}
              onPress={() => changeFilter({ tags: toggleTag(filter.tags, tag) })}
            />
          ))}
        </ChipGroup>
      ) : null}
      <ChipGroup title={t('tasks.due')}>
        {dueRanges.map(({ label, dueFrom, dueTo }) => (
          <Chip
            key={label}
            role="radio"
            isTinted
            label={label}
            isSelected={dueFrom === filter.dueFrom ? dueTo === filter.dueTo : null}
            onPress={() => changeFilter({ dueFrom, dueTo })}
          />
        ))}
        <DateTimeChip
          mode="date"
          icon="calendar-start"
          label={t('filters.from')}
          placeholder={t('filters.from')}
          value={filter.dueFrom}
          onChange={(dueFrom) => changeFilter({ dueFrom })}
        />
        <DateTimeChip
          mode="date"
          icon="calendar-end"
          label={t('filters.to')}
          placeholder={t('filters.to')}
          value={filter.dueTo}
          onChange={(dueTo) => changeFilter({ dueTo })}
        />
      </ChipGroup>
      <View style={styles.actions}>
        <Button variant="text" label={t('filters.clear')} onPress={() => onChange(EMPTY_FILTER)} />
        <Button
          label={t('filters.show', { count: matchCount })}
          onPress={onClose}
          style={styles.mainAction}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.sm },
  mainAction: { flex: 1 },
});
