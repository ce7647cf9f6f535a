import {TurboModuleRegistry} from 'react-native';
import {version} from '../../app.json';

const LOCAL_SERVER_PORT = 8080;

/** The computer that serves the bundle in development also runs the server. */
function localServerUrl() {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const host = scriptURL?.match(/^https?:\/\/(\[.+?\]|[^:/]+)/)?.[1];
  return `http://${host ?? 'localhost'}:${LOCAL_SERVER_PORT}`;
}

export const serverUrl =
  process.env.SERVER_URL?.replace(/\/+$/, '') || localServerUrl();
export const sentryDsn = process.env.SENTRY_DSN || null;
export const appVersion = version;
