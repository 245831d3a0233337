import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, RowGroup } from '../../components';
import { updateSettings, useUserWrite, type Settings } from '../../database';
import type { ThemePreference } from '../../theme';
import { ChoiceRow } from './ChoiceRow';
import { useSettings } from './SettingsProvider';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];
const TEXT_SCALES = [0.9, 1, 1.2, 1.5];

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { theme, textScale } = useSettings();
  const writeSettings = useUserWrite('settings');

  function saveSettings(change: Partial<Settings>): void {
    void writeSettings((database) => updateSettings(database, change));
  }

  return (
    <RowGroup title={t('appearance')} footnote={t('textSizeFootnote')}>
      <ChoiceRow
        label={t('theme')}
        options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
        value={theme}
        onChange={(value) => saveSettings({ theme: value })}
      />
      <ChoiceRow
        label={t('textSize')}
        options={TEXT_SCALES.map((value) => ({
          value,
          label: t('percentage', { value: Math.round(value * 100) }),
        }))}
        value={textScale}
        onChange={(value) => saveSettings({ textScale: value })}
      >
        <AppText variant="example" color="textSecondary">
          {t('textSample')}
        </AppText>
      </ChoiceRow>
    </RowGroup>
  );
}
