import {
  registerHeadlessWork,
  scheduleBackgroundWork,
} from '../../data/device/backgroundFetch';
import phone from '../../jest/phone';

describe.each([
  [
    'in the background',
    scheduleBackgroundWork,
    () => phone.runBackgroundFetch(),
  ],
  ['with the app closed', registerHeadlessWork, () => phone.runHeadlessFetch()],
])('%s', (_, register, run) => {
  test('the task is finished after the work, not before', async () => {
    let finishWork;
    await register(() => new Promise((resolve) => (finishWork = resolve)));
    const running = run();
    expect(phone.backgroundFetch.finished).toEqual([]);
    finishWork();
    await running;
    expect(phone.backgroundFetch.finished).toEqual(['task']);
  });

  test('the task is finished when the work fails', async () => {
    await register(() => Promise.reject(new Error('Broken')));
    await run();
    expect(phone.backgroundFetch.finished).toEqual(['task']);
  });
});

test('a task that is out of time is finished, and starts no work', async () => {
  const work = jest.fn();
  await scheduleBackgroundWork(work);
  registerHeadlessWork(work);
  await phone.timeOutBackgroundFetch();
  await phone.runHeadlessFetch({timeout: true});
  expect(phone.backgroundFetch.finished).toEqual(['task', 'task']);
  expect(work).not.toHaveBeenCalled();
});

test('the fetch outlives the app and a restart of the phone', async () => {
  expect(await scheduleBackgroundWork(jest.fn())).toBe(true);
  expect(phone.backgroundFetch.config).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('background refresh being off is no error', async () => {
  phone.allowsBackgroundRefresh = false;
  expect(await scheduleBackgroundWork(jest.fn())).toBe(false);
});
