import { addBreadcrumb, close, flush, getClient, setUser } from '@sentry/react-native';
import { startCrashReports } from '@/adapters/crash-reports';

const SFEN = '4k4/9/4P4/9/9/9/9/9/9 b G 1';
const mockSent = [];

// The real SDK, with a transport that keeps what would have left the phone.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => (mockSent.push(JSON.stringify(envelope)), {}),
    flush: async () => true,
  });
  const init = (options) => sentry.init({ ...options, enableNative: false, transport });
  return { ...sentry, init };
});

beforeEach(() => {
  mockSent.length = 0;
  // In development the SDK asks the bundler for symbols.
  jest.replaceProperty(globalThis, '__DEV__', false);
});

afterEach(() => close());

async function reportsOf(error) {
  const reporter = startCrashReports('https://key@sentry.invalid/1');
  setUser({ email: 'learner@example.com' });
  addBreadcrumb({ message: 'Played G*5b', data: { authorization: 'Bearer secret-token' } });
  reporter.report(error);
  await flush();
  return mockSent;
}

describe('crash reports', () => {
  test('do not start without a DSN', () => {
    startCrashReports('').report(new Error('Broken'));

    expect(getClient()).toBeUndefined();
  });

  test("carry the error's type and stack, and nothing else is sent", async () => {
    const reports = await reportsOf(new RangeError('Broken'));

    expect(reports).toEqual([expect.stringMatching(/"type":"RangeError","stacktrace":\{"frames"/)]);
  });

  test.each([SFEN, 'G*5b', 'my weak silvers', 'learner@example.com', 'secret-token'])(
    'never hold "%s"',
    async (secret) => {
      const error = new Error(`Cannot read ${SFEN}`, { cause: new Error('my weak silvers') });

      const [report] = await reportsOf(error);

      expect(report).not.toContain(secret);
    },
  );
});
