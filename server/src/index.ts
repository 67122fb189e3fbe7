export { createServer, type RunningServer } from './server';
export { readSettings, Settings, SettingsError } from './settings/settings';
