import {version} from '../../app.json';

export const serverUrl = window.location.origin;
export const sentryDsn = null;
export const appVersion = version;
