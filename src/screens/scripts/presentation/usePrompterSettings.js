import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { loadPrompterSettings, savePrompterSettings } from '../../../store/scripts/thunks';

const DEFAULT_SETTINGS = { fontSize: 28, isMirrored: false };

/** Returns `[settings, changeSettings]`. They suit a screen and its rig, so each device has its own. */
export function usePrompterSettings() {
  const dispatch = useDispatch();
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);

  useEffect(() => {
    dispatch(loadPrompterSettings()).then((savedSettings) =>
      setSettings({ ...DEFAULT_SETTINGS, ...savedSettings }),
    );
  }, [dispatch]);

  function changeSettings(changes) {
    const newSettings = { ...settings, ...changes };
    setSettings(newSettings);
    dispatch(savePrompterSettings(newSettings));
  }

  return [settings, changeSettings];
}
