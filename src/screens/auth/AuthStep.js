import { StyleSheet } from 'react-native';
import { Header } from '../../components/Header';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';

/** The frame of a screen that follows Welcome. */
export function AuthStep({ title, message, children }) {
  return (
    <Screen background="surface" hasSyncBanner={false} header={<Header />}>
      <ScrollContent style={styles.content}>
        <Text role="heading" variant="headlineMedium">
          {title}
        </Text>
        <Text variant="bodyLarge" color="onSurfaceVariant" style={styles.message}>
          {message}
        </Text>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingTop: SPACE.lg },
  message: { marginBottom: SPACE.md },
});
