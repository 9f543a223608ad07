import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  cycleHeading,
  toggleBold,
  toggleBullets,
  toggleChecklist,
  toggleItalic,
} from '../../../functions/domain/markdown/formatting';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../IconButton';
import { useEditorState } from './useEditorState';

const FORMATS = [
  { name: 'heading', icon: 'format-header-pound', command: cycleHeading },
  { name: 'bold', icon: 'format-bold', command: toggleBold },
  { name: 'italic', icon: 'format-italic', command: toggleItalic },
  { name: 'list', icon: 'format-list-bulleted', command: toggleBullets },
  { name: 'checklist', icon: 'checkbox-marked-outline', command: toggleChecklist },
];

const ToolbarButton = (props) => <IconButton color="onSurfaceVariant" size={22} {...props} />;

export const Toolbar = memo(function Toolbar({ editor, extraActions = [] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const canUndo = useEditorState(editor, (state) => state.canUndo);
  const canRedo = useEditorState(editor, (state) => state.canRedo);
  const formatActions = FORMATS.map(({ name, icon, command }) => ({
    icon,
    label: t(`markdown.formats.${name}`),
    onPress: () => editor.runCommand(command),
  }));

  return (
    <View
      role="toolbar"
      style={[
        styles.toolbar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {[...formatActions, ...extraActions].map(({ icon, label, onPress }) => (
          <ToolbarButton key={icon} icon={icon} label={label} onPress={() => onPress(editor)} />
        ))}
      </ScrollView>
      {canRedo ? (
        <ToolbarButton icon="redo" label={t('markdown.redo')} onPress={editor.redo} />
      ) : null}
      <ToolbarButton
        icon="undo"
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={editor.undo}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: SPACE.xs },
});
