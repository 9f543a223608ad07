import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { foldText } from '../../../functions/domain/search/foldText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { getMemberName } from '../../store/access/orgLists';
import { selectUid } from '../../store/session/sessionSlice';
import { AdminActionList } from './AdminActionList';

const MIN_SEARCHABLE_COUNT = 10;

function listActionNames({ id, role, status }, adminUid) {
  if (status === 'revoked') return ['restore'];
  const roleActionName = role === 'admin' ? 'demote' : 'promote';
  return id === adminUid ? [roleActionName] : [roleActionName, 'revoke'];
}

function renderBadge(t, { role, status }) {
  if (status === 'revoked') return <Badge tone="error" label={t('admin.revoked')} />;
  return role === 'admin' ? <Badge tone="primary" label={t('admin.badge')} /> : null;
}

export function MemberList({ items }) {
  const { t } = useTranslation();
  const adminUid = useSelector(selectUid);
  const { control } = useForm({ defaultValues: { query: '' } });
  const query = foldText(useWatch({ control, name: 'query' }).trim());
  const searchTexts = useMemo(
    () => items.map((member) => foldText(`${getMemberName(member)} ${member.email}`)),
    [items],
  );

  const describeMember = (member) => ({
    leading: <Avatar name={getMemberName(member)} />,
    title: getMemberName(member),
    isTitleAddress: !member.displayName,
    subtitle: member.displayName && member.email,
    subtitleLineCount: 1,
    trailing: renderBadge(t, member),
    actionNames: listActionNames(member, adminUid),
  });
  return (
    <>
      {items.length >= MIN_SEARCHABLE_COUNT || query ? (
        <View style={styles.search}>
          <FormField
            control={control}
            name="query"
            label={t('admin.search')}
            icon="magnify"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
          />
        </View>
      ) : null}
      <AdminActionList
        items={items.filter((_, index) => searchTexts[index].includes(query))}
        describeItem={describeMember}
        ListEmptyComponent={<Text color="onSurfaceVariant">{t('admin.noMatch')}</Text>}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
});
