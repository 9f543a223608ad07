import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SPACE } from '../../constants/layout';
import { useRequest } from '../../hooks/useRequest';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { shareScript } from '../../store/scripts/thunks';

const FORMATS = [
  { format: 'pptx', icon: 'file-powerpoint-outline', tone: 'warning' },
  { format: 'pdf', icon: 'file-pdf-box', tone: 'error', worksOffline: true },
  { format: 'docx', icon: 'file-word-outline', tone: 'primary' },
  { format: 'xlsx', icon: 'file-excel-outline', tone: 'success' },
];

export function ExportSheet({ scriptId, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [chosenFormat, setChosenFormat] = useState(null);
  const { run, isPending, errorMessage } = useRequest(async (format) => {
    setChosenFormat(format);
    await dispatch(shareScript(scriptId, format));
    onClose();
  });

  return (
    <Sheet title={t('scripts.export.title')} hasRows onClose={onClose}>
      {errorMessage ? <Banner message={errorMessage} style={styles.banner} /> : null}
      {FORMATS.map(({ format, icon, tone, worksOffline }) => {
        const isAvailable = isOnline || worksOffline;
        const isChosen = isPending && format === chosenFormat;
        return (
          <ListRow
            key={format}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`scripts.export.${format}.name`)}
            subtitle={
              isAvailable ? t(`scripts.export.${format}.hint`) : t('scripts.export.needsConnection')
            }
            trailing={isChosen ? <ActivityIndicator color={colors.primary} /> : null}
            aria-busy={isChosen}
            disabled={!isAvailable || (isPending && !isChosen)}
            onPress={() => run(format)}
          />
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
});
