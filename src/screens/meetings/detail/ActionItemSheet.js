import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { toLocalDateTime } from '../../../../functions/domain/dates';
import { MAX_TITLE_LENGTH } from '../../../../functions/domain/fields';
import { actionItemSchema } from '../../../../functions/domain/meetings/collections';
import { buildScheduleFields } from '../../../../functions/domain/tasks/dueDates';
import {
  ACTION_ITEM_MATCH_KINDS,
  parseActionText,
} from '../../../../functions/domain/tasks/parseActionText';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTranslation } from '../../../hooks/useTranslation';
import { ParsedChips } from '../../quickAdd/ParsedChips';
import { useParsedText } from '../../quickAdd/useParsedText';
import { DateChoices } from '../../tasks/DateChoices';

const formSchema = actionItemSchema.pick({ text: true, assigneeId: true, dueAt: true });

function ActionItemForm({ actionItem, participants, onSubmit, onClose, onDirtyChange }) {
  const { t } = useTranslation();
  const { text, assigneeId, dueAt } = actionItem;
  const { control, handleSubmit, formState } = useSchemaForm(formSchema, {
    text,
    assigneeId,
    dueAt,
  });
  const { field: assigneeField } = useController({ control, name: 'assigneeId' });
  const { field: dueField } = useController({ control, name: 'dueAt' });
  const { timeZone } = useDateFormat();
  const typedText = useWatch({ control, name: 'text' });
  const { parsed, ignoreMatches, ignoreAllMatches } = useParsedText(
    typedText,
    parseActionText,
    ACTION_ITEM_MATCH_KINDS,
  );
  const typedDueAt = buildScheduleFields(parsed.schedule, timeZone).dueAt;
  const shownDueAt = typedDueAt ?? dueField.value;
  const dueDate = shownDueAt && toLocalDateTime(shownDueAt, timeZone).date;
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  const submitForm = handleSubmit((fields) => {
    onClose();
    onSubmit(typedDueAt ? { ...fields, text: parsed.title, dueAt: typedDueAt } : fields);
  });

  function changeDueDate(date) {
    ignoreAllMatches();
    dueField.onChange(date);
  }

  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="text"
        label={t('meetings.actionItems.label')}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus={text === ''}
      />
      {typedDueAt ? (
        <ParsedChips
          text={typedText}
          parsed={{ ...parsed.schedule, matches: parsed.matches }}
          onIgnore={ignoreMatches}
        />
      ) : null}
      <Text variant="labelMedium">{t('meetings.actionItems.assignee')}</Text>
      <ChipGroup>
        {participants
          .filter(({ isDeleted }) => !isDeleted)
          .map(({ id, label }) => (
            <Chip
              key={id}
              role="radio"
              label={label}
              isSelected={id === assigneeField.value}
              onPress={() => assigneeField.onChange(id === assigneeField.value ? null : id)}
            />
          ))}
      </ChipGroup>
      <Text variant="labelMedium">{t('meetings.actionItems.dueDate')}</Text>
      <DateChoices date={dueDate} onChange={changeDueDate} />
      {dueDate ? (
        <Button
          variant="text"
          isCompact
          label={t('meetings.actionItems.clearDate')}
          onPress={() => changeDueDate(null)}
        />
      ) : null}
      <Button label={t('common.save')} onPress={submitForm} />
    </View>
  );
}

export function ActionItemSheet(props) {
  return (
    <FormSheet onClose={props.onClose}>
      {(setIsDirty) => <ActionItemForm {...props} onDirtyChange={setIsDirty} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.sm } });
