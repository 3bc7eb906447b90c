import { runInSlices } from './time-slicing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function* countSlowly(progress) {
  for (; progress.stepCount < 20; progress.stepCount++) yield jest.setSystemTime(Date.now() + 5);
  return 'done';
}

test('returns to the event loop between slices', async () => {
  const progress = { stepCount: 0 };
  const result = runInSlices(countSlowly(progress), () => false);
  expect(progress.stepCount).toBeLessThan(5);
  await jest.runAllTimersAsync();
  expect(await result).toBe('done');
});

test('stops working once canceled', async () => {
  const progress = { stepCount: 0 };
  const result = runInSlices(countSlowly(progress), () => progress.stepCount > 0);
  await jest.runAllTimersAsync();
  expect(await result).toBeNull();
  expect(progress.stepCount).toBeLessThan(5);
});
