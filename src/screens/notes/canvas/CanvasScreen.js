import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { isCanvasFull } from '../../../../functions/domain/notes/strokes';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/layout';
import { useDocument } from '../../../hooks/useDocuments';
import { useTranslation } from '../../../hooks/useTranslation';
import { INITIAL_TOOL_SETTINGS, TOOLS } from './brushes';
import { CanvasToolbar } from './CanvasToolbar';
import { DrawingLayers } from './DrawingLayers';
import { useCanvasEdits } from './useCanvasEdits';
import { useCanvasGestures } from './useCanvasGestures';
import { fitViewport, zoomViewport } from './viewport';

const ZOOM_STEP = 1.5;

function Canvas({ canvas }) {
  const { t } = useTranslation();
  const noteTitle = useDocument('notes', canvas.noteId)?.title;
  const { strokes, addStroke, eraseStrokes, canUndo, canRedo, undo, redo } = useCanvasEdits(canvas);
  const [tool, setTool] = useState('pen');
  const [settingsByTool, setSettingsByTool] = useState(INITIAL_TOOL_SETTINGS);
  const [size, setSize] = useState(null);

  const settings = settingsByTool[tool];
  const brush = { tool, color: settings.color, width: TOOLS[tool].widths?.[settings.widthIndex] };
  const isFull = isCanvasFull(canvas.strokes);
  const { gesture, showViewport, ...layerProps } = useCanvasGestures({
    canDraw: tool === 'eraser' || (tool !== 'move' && !isFull),
    onStroke: (points) => (tool === 'eraser' ? eraseStrokes : addStroke)({ ...brush, points }),
  });

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function handleLayout({ nativeEvent: { layout } }) {
    if (size === null) showViewport(fitViewport(strokes, layout));
    setSize(layout);
  }

  const zoomBy = (factor) =>
    showViewport(zoomViewport(layerProps.viewport, factor, size.width / 2, size.height / 2));

  const header = (
    <Header title={t('items.canvases.name')} caption={noteTitle}>
      <IconButton icon="undo" label={t('common.undo')} disabled={!canUndo} onPress={undo} />
      <IconButton icon="redo" label={t('markdown.redo')} disabled={!canRedo} onPress={redo} />
    </Header>
  );
  const toolbar = (
    <CanvasToolbar
      tool={tool}
      settings={settings}
      onToolChange={setTool}
      onSettingsChange={(changes) =>
        setSettingsByTool({ ...settingsByTool, [tool]: { ...settings, ...changes } })
      }
    />
  );

  // A sync banner that appeared during a stroke would move the surface under the finger.
  return (
    <Screen header={header} footer={toolbar} background="surface" hasSyncBanner={false}>
      {isFull ? <Banner tone="warning" message={t('canvas.full')} style={styles.banner} /> : null}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          accessibilityLabel={t('canvas.surface')}
          collapsable={false}
          onLayout={handleLayout}
          style={styles.surface}
        >
          <DrawingLayers strokes={strokes} brush={brush} {...layerProps} />
        </View>
      </GestureDetector>
      {strokes.length === 0 ? (
        <View pointerEvents="none" style={styles.hint}>
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.hintText}>
            {t('canvas.hint')}
          </Text>
        </View>
      ) : null}
      <Card style={styles.zoomButtons}>
        <IconButton
          icon="minus"
          size={20}
          label={t('canvas.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="fit-to-screen-outline"
          size={20}
          label={t('canvas.fit')}
          onPress={() => showViewport(fitViewport(strokes, size))}
        />
        <IconButton
          icon="plus"
          size={20}
          label={t('canvas.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </Card>
    </Screen>
  );
}

export function CanvasScreen({ route }) {
  const { canvasId } = route.params;
  const canvas = useDocument('canvases', canvasId);
  if (!canvas) return <MissingItemScreen collection="canvases" documentId={canvasId} />;
  return <Canvas key={canvasId} canvas={canvas} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.lg },
  surface: { flex: 1, overflow: 'hidden' },
  hint: { position: 'absolute', top: SPACE.lg, left: SPACE.lg, right: SPACE.lg },
  hintText: { textAlign: 'center' },
  zoomButtons: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.md,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
  },
});
