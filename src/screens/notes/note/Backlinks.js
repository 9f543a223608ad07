import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { shallowEqual, useSelector } from 'react-redux';
import { Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../../constants/layout';
import { useTranslation } from '../../../hooks/useTranslation';
import { listLinkContexts, selectLinkingNotes } from '../../../store/notes/selectors';

const PANEL_NOTE_COUNT = 5;
const PANEL_CONTEXT_COUNT = 2;

export const useLinkingNotes = (note) =>
  useSelector((state) => selectLinkingNotes(state, note), shallowEqual);

/** Shows the links from `linkingNote` to `title`, each in its line. */
export const BacklinkRow = memo(function BacklinkRow({ linkingNote, title, maxContextCount }) {
  const navigation = useNavigation();
  const { foreground, background } = useTheme().tones.primary;
  const contexts = listLinkContexts(linkingNote, title, maxContextCount);
  return (
    <Touchable
      onPress={() => navigation.push('Note', { noteId: linkingNote.id })}
      style={styles.row}
    >
      <Text variant="labelLarge" numberOfLines={1}>
        {linkingNote.title}
      </Text>
      {contexts.map(({ textBefore, label, textAfter }, index) => (
        <Text key={index} variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
          {textBefore}
          <Text variant="labelMedium" color={foreground} style={{ backgroundColor: background }}>
            {label}
          </Text>
          {textAfter}
        </Text>
      ))}
    </Touchable>
  );
});

/** The most recent backlinks of `note`. Its header opens all of them. */
export function BacklinksPanel({ note }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const linkingNotes = useLinkingNotes(note);
  if (linkingNotes.length === 0) return null;

  return (
    <View testID="backlinks" style={[styles.panel, { backgroundColor: colors.background }]}>
      <Touchable
        onPress={() => navigation.navigate('Backlinks', { noteId: note.id })}
        style={styles.header}
      >
        <Icon name="link-variant" size={16} />
        <Text variant="labelMedium" color="onSurfaceVariant" style={styles.headerText}>
          {t('notes.linkedFrom', { count: linkingNotes.length })}
        </Text>
        <Icon name="chevron-right" size={18} />
      </Touchable>
      {linkingNotes.slice(0, PANEL_NOTE_COUNT).map((linkingNote, index) => (
        <Fragment key={linkingNote.id}>
          {index > 0 ? <Divider /> : null}
          <BacklinkRow
            linkingNote={linkingNote}
            title={note.title}
            maxContextCount={PANEL_CONTEXT_COUNT}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, paddingBottom: SPACE.xs, marginBottom: SPACE.md },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginBottom: -SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  headerText: { flex: 1 },
  row: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: 10 },
});
