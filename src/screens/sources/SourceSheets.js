import { useDispatch } from 'react-redux';
import { SOURCE_COLORS, sourceNameSchema } from '../../../functions/domain/sources/collections';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { useRequest } from '../../hooks/useRequest';
import { useTranslation } from '../../hooks/useTranslation';
import { removeSource, updateSource } from '../../store/sources/sourceThunks';
import { ColorDot } from './ColorDot';
import { PasswordSheet } from './PasswordSheet';

function SourceMenu({ source, onChange, onOpenSheet, onRefresh, onClose }) {
  const { t } = useTranslation();
  const renderItem = (sheetName, props) => (
    <ListRow {...props} role="menuitem" onPress={() => onOpenSheet(sheetName)} />
  );

  function handleRefresh() {
    onClose();
    onRefresh();
  }

  return (
    <Sheet title={source.name} hasRows onClose={onClose}>
      <ListRow
        role="menuitem"
        icon="refresh"
        title={t('sources.syncNow')}
        subtitle={[source.username, source.host].filter(Boolean).join(' · ')}
        onPress={handleRefresh}
      />
      <SwitchRow
        icon="bell-outline"
        title={t('sources.reminders')}
        value={source.hasReminders}
        onChange={(hasReminders) => onChange({ hasReminders })}
      />
      {renderItem('name', { icon: 'pencil-outline', title: t('common.rename') })}
      {renderItem('color', { icon: 'palette-outline', title: t('sources.color') })}
      {source.kind === 'caldav'
        ? renderItem('password', { icon: 'key-outline', title: t('sources.changePassword') })
        : null}
      {renderItem('removal', {
        icon: 'trash-can-outline',
        color: 'error',
        title: t('sources.remove'),
      })}
    </Sheet>
  );
}

function NameSheet({ source, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <TextPromptSheet
      title={t('common.rename')}
      label={t('sources.name')}
      schema={sourceNameSchema}
      initialText={source.name}
      onSubmit={(name) => onChange({ name })}
      onClose={onClose}
    />
  );
}

function ColorSheet({ source, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('sources.color')} hasRows onClose={onClose}>
      {Object.entries(SOURCE_COLORS).map(([colorName, color]) => (
        <ListRow
          key={color}
          role="radio"
          aria-checked={color === source.color}
          leading={<ColorDot color={color} />}
          title={t(`sources.colors.${colorName}`)}
          trailing={color === source.color ? <Icon name="check" color="primary" /> : null}
          onPress={() => {
            onClose();
            onChange({ color });
          }}
        />
      ))}
    </Sheet>
  );
}

function RemovalDialog({ source, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const removing = useRequest(() => dispatch(removeSource(source.id)).then(onClose));
  return (
    <ConfirmDialog
      title={t('sources.removeTitle', { name: source.name })}
      message={t('sources.removeMessage')}
      confirmLabel={t('sources.remove')}
      isPending={removing.isPending}
      errorMessage={removing.errorMessage}
      onConfirm={removing.run}
      onClose={onClose}
    />
  );
}

const SHEETS = {
  menu: SourceMenu,
  name: NameSheet,
  color: ColorSheet,
  password: PasswordSheet,
  removal: RemovalDialog,
};

/** Shows the sheet of `source` that `openSheet` names, if any. */
export function SourceSheets({ openSheet, ...props }) {
  const dispatch = useDispatch();
  const OpenSheet = SHEETS[openSheet];
  if (!OpenSheet) return null;
  return (
    <OpenSheet
      {...props}
      onChange={(changes) => dispatch(updateSource(props.source.id, changes))}
      onClose={() => props.onOpenSheet(null)}
    />
  );
}
