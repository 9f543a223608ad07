import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { MAX_TAG_COUNT, tagSchema } from '../../../../functions/domain/tasks/collections';
import { getTagKey, hasTag, toggleTag } from '../../../../functions/domain/tasks/tags';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { FormField } from '../../../components/FormField';
import { Sheet } from '../../../components/Sheet';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTranslation } from '../../../hooks/useTranslation';
import { selectTags } from '../../../store/tasks/selectors';

const MAX_SUGGESTION_COUNT = 12;

const formSchema = z.object({ tag: tagSchema });

function TagForm({ tags, onChange, onClose }) {
  const { t } = useTranslation();
  const knownTags = useSelector(selectTags);
  const { control, handleSubmit, reset } = useSchemaForm(formSchema, { tag: '' });
  const typedTag = useWatch({ control, name: 'tag' }).trim().replace(/^#/, '');
  const isFull = tags.length >= MAX_TAG_COUNT;
  const suggestions = knownTags
    .filter((tag) => !hasTag(tags, tag) && getTagKey(tag).includes(getTagKey(typedTag)))
    .slice(0, MAX_SUGGESTION_COUNT);

  function handleToggle(tag) {
    onChange(toggleTag(tags, tag));
    reset();
  }

  function addTypedTag() {
    if (typedTag === '' || isFull || hasTag(tags, typedTag)) return;
    handleToggle(knownTags.find((tag) => hasTag([tag], typedTag)) ?? typedTag);
  }

  const handleAdd = handleSubmit(addTypedTag);
  const handleAddAndClose = handleSubmit(() => {
    addTypedTag();
    onClose();
  });

  return (
    <>
      <FormField
        control={control}
        name="tag"
        label={t('tasks.tagPlaceholder')}
        icon="pound"
        hint={isFull ? t('tasks.tagLimit', { count: MAX_TAG_COUNT }) : null}
        autoCapitalize="none"
        submitBehavior="submit"
        onSubmitEditing={handleAdd}
      />
      <ChipGroup>
        {[...tags, ...(isFull ? [] : suggestions)].map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={hasTag(tags, tag)}
            onPress={() => handleToggle(tag)}
          />
        ))}
        {typedTag && !isFull && !hasTag(knownTags, typedTag) ? (
          <Chip icon="plus" label={t('tasks.createTag', { tag: typedTag })} onPress={handleAdd} />
        ) : null}
      </ChipGroup>
      <Button label={t('common.done')} onPress={typedTag ? handleAddAndClose : onClose} />
    </>
  );
}

export function TagSheet(props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('tasks.tags')} onClose={props.onClose}>
      <TagForm {...props} />
    </Sheet>
  );
}
