import { StyleSheet } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../functions/domain/fields';
import { SPACE } from '../constants/layout';
import { Card } from './Card';
import { FormField } from './FormField';

/** The `title` and `location` fields of the event and meeting editors, in one card. */
export function TitleLocationFields({
  form: { control, setFocus },
  titleLabel,
  locationLabel,
  autoFocus,
}) {
  return (
    <Card isPadded style={styles.card}>
      <FormField
        control={control}
        name="title"
        label={titleLabel}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus={autoFocus}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('location')}
      />
      <FormField control={control} name="location" label={locationLabel} returnKeyType="done" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, marginTop: SPACE.xs, marginBottom: SPACE.md },
});
