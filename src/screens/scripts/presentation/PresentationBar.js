import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimestamp } from '../../../../functions/domain/voice/transcript';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/layout';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';

/** Counts from its mounting, and is the only component that renders each second. */
function ElapsedTime() {
  const { clock } = useServices();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const startTime = clock.now();
    const timer = setInterval(() => setSeconds(Math.round((clock.now() - startTime) / 1000)), 1000);
    return () => clearInterval(timer);
  }, [clock]);
  return formatTimestamp(seconds);
}

/** The elapsed time starts again when `hasStarted` changes. `children` holds the actions at the end. */
export function PresentationBar({ slideIndex, slideCount, hasStarted, onStep, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('presentation.end')} onPress={() => navigation.goBack()} />
      <View style={styles.position}>
        <IconButton
          icon="chevron-left"
          color="onSurfaceVariant"
          label={t('presentation.previous')}
          disabled={slideIndex === 0}
          onPress={() => onStep(-1)}
        />
        <Text
          variant="labelMedium"
          color="onSurfaceVariant"
          isTabular
          maxFontSizeMultiplier={1.2}
          style={styles.counter}
        >
          {`${slideIndex + 1} / ${slideCount} · `}
          <ElapsedTime key={hasStarted} />
        </Text>
        <IconButton
          icon="chevron-right"
          color="onSurfaceVariant"
          label={t('presentation.next')}
          disabled={slideIndex === slideCount - 1}
          onPress={() => onStep(1)}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
  position: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  counter: { flexShrink: 1, textAlign: 'center' },
});
