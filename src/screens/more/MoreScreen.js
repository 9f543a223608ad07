import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProfile } from '../../store/session/selectors';
import { AdminRow } from '../access/AdminRow';
import { VoiceNotesRow } from '../voice/VoiceNotesRow';
import { MoreRow } from './MoreRow';
import { SyncStatusButton } from './SyncStatusButton';

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);
  const name = profile.displayName ?? profile.email;

  return (
    <Screen header={<TabHeader title={t('tabs.more')} />}>
      <ScrollContent style={styles.content}>
        <RowGroup>
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            titleVariant="titleSmall"
            subtitle={`${profile.orgName} · ${t(`roles.${profile.role}`)}`}
            hasChevron
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
        <RowGroup>
          <MoreRow
            icon="creation"
            tone="assistant"
            title={t('more.assistant')}
            routeName="Assistant"
          />
          <VoiceNotesRow />
          <MoreRow
            icon="presentation"
            tone="warning"
            title={t('more.scripts')}
            routeName="Scripts"
          />
        </RowGroup>
        <RowGroup>
          {profile.role === 'admin' ? <AdminRow /> : null}
          <MoreRow icon="trash-can-outline" title={t('trash.title')} routeName="Trash" />
          <MoreRow icon="cog-outline" title={t('settings.title')} routeName="Settings" />
        </RowGroup>
        <SyncStatusButton />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
