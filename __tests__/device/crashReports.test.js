// The real SDK runs here, down to the bytes that it hands to its native half.
jest.unmock('@sentry/react-native');

const SECRETS = ['a-bearer-token', '042917-code', 'Lark', 'my meditation'];
const secretText = SECRETS.join(' ');

function startApp(env) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', env);
  jest.replaceProperty(global, '__DEV__', false);
  const sent = [];
  const native = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: async (base64) =>
      sent.push(Buffer.from(base64, 'base64').toString()),
    fetchNativeRelease: async () => ({id: 'app', version: '1', build: '1'}),
    fetchNativeDeviceContexts: async () => ({
      contexts: {device: {model: 'Model 7', name: 'Lark’s phone'}},
      breadcrumbs: [{message: secretText}],
      user: {id: secretText},
    }),
  };
  require('react-native').NativeModules.RNSentry = new Proxy(native, {
    get: (known, name) => known[name] ?? (() => null),
  });
  return {
    ...require('../../data/device/crashReports'),
    Sentry: require('@sentry/react-native'),
    native,
    sent,
  };
}

const WITH_DSN = {SENTRY_DSN: 'http://key@127.0.0.1/1'};

afterEach(() => jest.restoreAllMocks());

test('without a DSN nothing starts and nothing is sent', async () => {
  const {startCrashReports, reportCrash, Sentry, native, sent} = startApp({});
  startCrashReports();
  reportCrash(new Error('Broken'));
  await Sentry.flush();
  expect(native.initNativeSdk).not.toHaveBeenCalled();
  expect(sent).toEqual([]);
});

test('a report says what failed and where, and holds nothing of the person', async () => {
  const {startCrashReports, reportCrash, Sentry, sent} = startApp(WITH_DSN);
  startCrashReports();
  Sentry.addBreadcrumb({message: secretText});
  Sentry.setUser({username: secretText});
  Sentry.setExtra('draft', secretText);
  function postMeditation() {
    const error = new RangeError(secretText, {cause: new Error(secretText)});
    return Object.assign(error, {config: {headers: secretText}});
  }
  reportCrash(postMeditation());
  reportCrash({body: secretText});
  reportCrash(secretText);
  await Sentry.flush();

  expect(sent).toHaveLength(3);
  const reports = sent.join('\n');
  expect(reports).toContain('"type":"RangeError"');
  expect(reports).toContain('"function":"postMeditation"');
  expect(reports).toContain('"model":"Model 7"');
  for (const secret of SECRETS) expect(reports).not.toContain(secret);
});

test('the native SDK makes no reports or breadcrumbs of its own', () => {
  const {startCrashReports, native} = startApp(WITH_DSN);
  startCrashReports();
  expect(native.initNativeSdk.mock.calls[0][0]).toMatchObject({
    maxBreadcrumbs: 0,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableCaptureFailedRequests: false,
  });
});
