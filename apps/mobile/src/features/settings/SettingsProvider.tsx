import { createContext, type ReactElement, type ReactNode } from 'react';
import { getSettings, useUserQuery, type Settings } from '../../database';
import { useRequiredContext } from '../../services';
import { ThemeProvider } from '../../theme';

const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

interface SettingsProviderProps {
  /** Read during the launch, so that the first frame already has the chosen theme. */
  initialSettings: Settings;
  children: ReactNode;
}

export function SettingsProvider({
  initialSettings,
  children,
}: SettingsProviderProps): ReactElement {
  const settings = useUserQuery(['settings'], getSettings, initialSettings).data ?? initialSettings;
  return (
    <SettingsContext value={settings}>
      <ThemeProvider preference={settings.theme} textScale={settings.textScale}>
        {children}
      </ThemeProvider>
    </SettingsContext>
  );
}
