import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import {
  getPrompterText,
  getScrollDurationMs,
} from '../../../../functions/domain/scripts/prompter';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { MissingItemScreen } from '../../../components/MissingItemScreen';
import { Screen } from '../../../components/Screen';
import { DARK_THEME } from '../../../constants/themes';
import { useDocument } from '../../../hooks/useDocuments';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';
import { updateDocument } from '../../../store/documents/edits';
import { useSlides } from '../useSlides';
import { PresentationBar } from './PresentationBar';
import { PrompterControls } from './PrompterControls';
import { Stage } from './Stage';
import { Teleprompter } from './Teleprompter';
import { usePlayback } from './usePlayback';
import { usePrompterSettings } from './usePrompterSettings';

function Presentation({ script, slides, firstSlideIndex }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { display } = useServices();
  const { width, height } = useWindowDimensions();
  const playback = usePlayback();
  const [settings, changeSettings] = usePrompterSettings();
  const [hasPrompter, setHasPrompter] = useState(true);
  const [chosenIndex, setChosenIndex] = useState(firstSlideIndex);
  // An edit from another device can remove slides during the presentation.
  const slideIndex = Math.min(chosenIndex, slides.length - 1);
  const slide = slides[slideIndex];
  const isLandscape = width > height;

  useEffect(() => {
    display.startPresenting();
    return () => {
      display.stopPresenting();
    };
  }, [display]);

  function handleStep(step) {
    if (slides[slideIndex + step]) setChosenIndex(slideIndex + step);
  }

  function handleTextEnd() {
    if (slideIndex === slides.length - 1) playback.pause();
    else handleStep(1);
  }

  function handlePrompterToggle() {
    playback.pause();
    setHasPrompter(!hasPrompter);
  }

  const bar = (
    <PresentationBar
      slideIndex={slideIndex}
      slideCount={slides.length}
      hasStarted={playback.hasStarted}
      onStep={handleStep}
    >
      {hasPrompter ? (
        <IconButton
          icon="flip-horizontal"
          role="switch"
          aria-checked={settings.isMirrored}
          color={settings.isMirrored ? 'primary' : 'onSurface'}
          label={t('presentation.mirror')}
          onPress={() => changeSettings({ isMirrored: !settings.isMirrored })}
        />
      ) : null}
      <IconButton
        icon={hasPrompter ? 'eye-off-outline' : 'script-text-outline'}
        label={hasPrompter ? t('presentation.hidePrompter') : t('presentation.showPrompter')}
        onPress={handlePrompterToggle}
      />
    </PresentationBar>
  );

  return (
    <Screen header={bar} background="scrim" hasSyncBanner={false}>
      <StatusBar hidden />
      <Stage slide={slide} isLandscape={isLandscape} onStep={handleStep}>
        {hasPrompter ? (
          <Teleprompter
            key={slideIndex}
            text={getPrompterText(slide)}
            durationMs={getScrollDurationMs(slide, script.prompterSpeed)}
            fontSize={settings.fontSize}
            isMirrored={settings.isMirrored}
            playback={playback}
            onEnd={handleTextEnd}
          />
        ) : null}
      </Stage>
      {hasPrompter ? (
        <PrompterControls
          playback={playback}
          speed={script.prompterSpeed}
          fontSize={settings.fontSize}
          isLandscape={isLandscape}
          onSpeedChange={(prompterSpeed) =>
            dispatch(updateDocument('scripts', script.id, { prompterSpeed }))
          }
          onFontSizeChange={(fontSize) => changeSettings({ fontSize })}
        />
      ) : null}
    </Screen>
  );
}

export function PresentationScreen({ route }) {
  const { scriptId, slideIndex = 0 } = route.params;
  const { t } = useTranslation();
  const script = useDocument('scripts', scriptId);
  const slides = useSlides(script?.bodyMd ?? '');
  if (!script) return <MissingItemScreen collection="scripts" documentId={scriptId} />;
  if (slides.length === 0) {
    return (
      <Screen header={<Header isModal />}>
        <EmptyState
          icon="presentation"
          tone="warning"
          title={t('presentation.emptyTitle')}
          message={t('presentation.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <ThemeProvider theme={DARK_THEME}>
      <Presentation script={script} slides={slides} firstSlideIndex={slideIndex} />
    </ThemeProvider>
  );
}
