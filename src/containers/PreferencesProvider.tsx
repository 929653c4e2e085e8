import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type JSX,
  type ReactNode,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PreferencesContext, useServices } from '../hooks/contexts';
import { applyLanguage } from '../i18n/i18n';
import {
  DEFAULT_PREFERENCES,
  openPreferencesFile,
  type Preferences,
} from '../services/preferences/preferences';
import { darkTheme, lightTheme, ThemeContext } from '../themes/theme';

export interface PreferencesProviderProps {
  children: ReactNode;
}

/** Loads the phone's preferences, and applies their theme and language. */
export function PreferencesProvider({
  children,
}: PreferencesProviderProps): JSX.Element | null {
  const { files, locale } = useServices();
  const systemScheme = useColorScheme();
  const file = useMemo(() => openPreferencesFile(files), [files]);
  const [preferences, setPreferences] = useState<Preferences>();

  const applyPreferences = useCallback(
    async (next: Preferences) => {
      await applyLanguage(
        next.language === 'system'
          ? locale.getLanguageCodes()
          : [next.language],
      );
      setPreferences(next);
    },
    [locale],
  );

  useEffect(() => {
    void file
      .readOrReset()
      .then(stored => applyPreferences({ ...DEFAULT_PREFERENCES, ...stored }));
  }, [file, applyPreferences]);

  if (!preferences) {
    return null;
  }

  const updatePreferences = async (changes: Partial<Preferences>) => {
    await applyPreferences({ ...preferences, ...changes });
    await file.write({ ...preferences, ...changes });
  };
  const scheme =
    preferences.appearance === 'system' ? systemScheme : preferences.appearance;
  const theme = scheme === 'light' ? lightTheme : darkTheme;

  return (
    <PreferencesContext value={{ preferences, updatePreferences }}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeContext>
    </PreferencesContext>
  );
}
