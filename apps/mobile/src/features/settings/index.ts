export { PrivacyScreen } from './PrivacyScreen';
export { SettingsProvider } from './SettingsProvider';
export { SettingsScreen } from './SettingsScreen';
