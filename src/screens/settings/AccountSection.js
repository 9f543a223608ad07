import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { displayNameSchema } from '../../../functions/domain/members/collections';
import { RowGroup } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { updateProfile } from '../../store/session/profileThunks';
import { selectProfile } from '../../store/session/selectors';
import { closeSession } from '../../store/session/sessionThunks';
import { selectUnsentCount } from '../../store/session/unsentWork';

export function AccountSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { displayName, email } = useSelector(selectProfile);
  const unsentCount = useSelector(selectUnsentCount);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const signOut = () => dispatch(closeSession());

  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <RowGroup>
        <ListRow
          icon="account-outline"
          title={t('settings.name')}
          subtitle={displayName}
          hasChevron
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          icon="key-outline"
          title={t('settings.password')}
          hasChevron
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          icon="logout"
          title={t('settings.signOut')}
          subtitle={email}
          onPress={() => (unsentCount > 0 ? setOpenSheet('signOut') : signOut())}
        />
      </RowGroup>
      {openSheet === 'name' ? (
        <TextPromptSheet
          label={t('settings.name')}
          schema={displayNameSchema}
          initialText={displayName}
          autoComplete="name"
          autoCapitalize="words"
          onSubmit={(name) => dispatch(updateProfile({ displayName: name }))}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'signOut' ? (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage', { count: unsentCount })}
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
