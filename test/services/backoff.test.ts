import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { BACKOFF_KEY } from '@/services/forecast/backoff';

import { createView } from '../support/cachedForecasts';
import { completeLoad, createForecastHarness } from '../support/createForecastHarness';

const PIN = { lat: 54.6, lon: -3.1 };
const REFUSED = { reason: 'backoff' };

async function receiveRateLimit(mode = 'minutelyLimit') {
  const harness = createForecastHarness();
  harness.weather.mode = mode;
  await completeLoad(harness.service.loadPin(PIN));
  harness.weather.mode = 'ok';
  return harness;
}

it('refuses every request for 60 s after a 429', async () => {
  const { service, weather } = await receiveRateLimit();
  await jest.advanceTimersByTimeAsync(59_000);
  expect(await completeLoad(service.loadGrid(createView(PIN)))).toMatchObject(REFUSED);
  expect(weather.requests).toHaveLength(1);
});

it('allows requests again after 60 s', async () => {
  const { service } = await receiveRateLimit();
  await jest.advanceTimersByTimeAsync(millisecondsInMinute);
  expect(await completeLoad(service.loadPin(PIN))).toBeNull();
});

it('drops the requests that were queued behind the 429', async () => {
  const { service, weather } = createForecastHarness();
  weather.mode = 'minutelyLimit';
  await completeLoad(Promise.allSettled([service.loadPin(PIN), service.loadGrid(createView(PIN))]));
  expect(weather.requests).toHaveLength(1);
});

it('lasts until midnight UTC after the daily limit', async () => {
  const { service } = await receiveRateLimit('dailyLimit');
  expect(service.resumeAtMs.getValue() / 1000).toBeCloseTo(
    Date.parse('2027-10-12T00:00Z') / 1000,
    0,
  );
});

describe('after a relaunch', () => {
  it('still refuses requests', async () => {
    const service = await (await receiveRateLimit()).relaunchService(30_000);
    expect(await completeLoad(service.loadPin(PIN))).toMatchObject(REFUSED);
  });

  it('is over when its time has passed', async () => {
    const service = await (await receiveRateLimit()).relaunchService(millisecondsInMinute);
    expect(await completeLoad(service.loadPin(PIN))).toBeNull();
  });

  it('is not lengthened by a clock that was set back', async () => {
    const service = await (await receiveRateLimit()).relaunchService(-millisecondsInDay);
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);
    expect(await completeLoad(service.loadPin(PIN))).toBeNull();
  });

  it('does not return when the clock is set back after it ended', async () => {
    const { relaunchService } = await receiveRateLimit();
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);
    const service = await relaunchService(-millisecondsInDay);
    expect(await completeLoad(service.loadPin(PIN))).toBeNull();
  });

  it('ignores a record that cannot be read', async () => {
    const { storedItems, relaunchService } = createForecastHarness();
    storedItems.set(BACKOFF_KEY, '{"version":1,"resumeAt');
    const service = await relaunchService();
    expect(await completeLoad(service.loadPin(PIN))).toBeNull();
  });
});

it.each([millisecondsInDay, -millisecondsInDay])(
  'keeps its remaining time when the clock jumps by %d ms',
  async (jumpMs) => {
    const { service } = await receiveRateLimit();
    const resumeAtMs = service.resumeAtMs.getValue();
    jest.setSystemTime(Date.now() + jumpMs);
    await jest.advanceTimersByTimeAsync(2000);
    expect(service.resumeAtMs.getValue()).toBe(resumeAtMs + jumpMs);
  },
);

it('counts the time that the phone slept', async () => {
  const { service, isForeground } = await receiveRateLimit();
  isForeground.setValue(false);
  jest.setSystemTime(Date.now() + millisecondsInMinute);
  isForeground.setValue(true);
  expect(service.resumeAtMs.getValue()).toBeNull();
});
