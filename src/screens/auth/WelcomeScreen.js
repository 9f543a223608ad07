import { Image, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import logoImage from '../../../assets/logo.png';
import { requestCodeSchema } from '../../../functions/domain/auth/schemas';
import { LOCALES } from '../../../functions/domain/members/collections';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { Screen, ScrollContent } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';
import { useRequest } from '../../hooks/useRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTranslation } from '../../hooks/useTranslation';
import { requestCode } from '../../store/session/authThunks';
import { setLocale } from '../../store/session/profileThunks';
import { selectSignOutReason } from '../../store/session/sessionSlice';

export function WelcomeScreen({ navigation }) {
  const { t, locale } = useTranslation();
  const dispatch = useDispatch();
  const signOutReason = useSelector(selectSignOutReason);
  const { control, handleSubmit, getValues } = useSchemaForm(requestCodeSchema, { email: '' });
  const codeRequest = useRequest(async ({ email }) => {
    await dispatch(requestCode(email));
    navigation.navigate('CodeSignIn', { email });
  });
  const handleSendCode = handleSubmit(codeRequest.run);
  const handlePassword = handleSubmit(({ email }) =>
    navigation.navigate('PasswordSignIn', { email }),
  );
  const localeOptions = LOCALES.map((value) => ({
    value,
    label: value.toUpperCase(),
    accessibilityLabel: t(`locales.${value}`),
  }));

  return (
    <Screen background="surface" hasSyncBanner={false}>
      <ScrollContent style={styles.content}>
        <SegmentedControl
          options={localeOptions}
          value={locale}
          onChange={(value) => dispatch(setLocale(value))}
          style={styles.locales}
        />
        <View style={styles.main}>
          <Image source={logoImage} aria-hidden style={styles.logo} />
          <Text role="heading" variant="headlineLarge">
            {t('auth.headline')}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant" style={styles.tagline}>
            {t('auth.tagline')}
          </Text>
          {signOutReason ? (
            <Banner
              tone="warning"
              icon="information-outline"
              message={t(`auth.signOutReasons.${signOutReason}`)}
            />
          ) : null}
          <FormField
            control={control}
            name="email"
            label={t('auth.email')}
            placeholder={t('auth.emailPlaceholder')}
            icon="email-outline"
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={handleSendCode}
          />
          {codeRequest.errorMessage ? <Banner message={codeRequest.errorMessage} /> : null}
          <Button
            label={t('auth.sendCode')}
            isPending={codeRequest.isPending}
            onPress={handleSendCode}
          />
          <Button variant="tonal" label={t('auth.password')} onPress={handlePassword} />
          <Button
            variant="text"
            label={t('requestAccess.title')}
            onPress={() => navigation.navigate('RequestAccess', getValues())}
          />
        </View>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.promise}>
          <Icon name="shield-check-outline" size={15} /> {t('auth.promise')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.lg },
  locales: { alignSelf: 'flex-end', marginTop: SPACE.sm },
  main: { flex: 1, justifyContent: 'center', gap: SPACE.md, paddingVertical: SPACE.xl },
  logo: { width: 68, height: 68, marginBottom: SPACE.lg },
  tagline: { marginBottom: SPACE.xl },
  promise: { textAlign: 'center' },
});
