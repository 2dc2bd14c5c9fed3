import { screen } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { INCOMPLETE_POINT_LIFETIME_MS } from '@/domain/forecast/isReusable';
import { RETRY_INTERVAL_MS } from '@/hooks/forecast/useForecastRequest';
import { REQUEST_TIMEOUT_MS } from '@/services/forecast/openMeteoClient';

import { createFakePhone } from '../../support/createFakePhone';
import { COTSWOLDS, getOverlay, moveMapAndWait } from '../../support/forecastRequests';
import {
  advanceTime,
  pressButton,
  relaunchApp,
  renderApp,
  tapMap,
  waitForForecasts,
} from '../../support/renderApp';

const TIMEOUT_MESSAGE = 'The forecast timed out';
const UNREACHABLE_MESSAGE = 'Can’t reach the forecast service';
const SERVICE_MESSAGE = 'Couldn’t load the forecast';
const LIMIT_MESSAGE = 'Forecast limit reached';
const NO_VALUES_MESSAGE = 'The forecast has no values for this hour';

async function panInMode(mode) {
  const phone = await renderApp();
  const firstOverlay = getOverlay();
  phone.weather.mode = mode;
  await moveMapAndWait(COTSWOLDS);
  return { phone, firstOverlay };
}

it.each([
  ['timeout', TIMEOUT_MESSAGE],
  ['stalledBody', TIMEOUT_MESSAGE],
  ['connectionReset', UNREACHABLE_MESSAGE],
  ['captivePortal', UNREACHABLE_MESSAGE],
  ['serverError', SERVICE_MESSAGE],
  ['badGateway', SERVICE_MESSAGE],
  ['overloaded', SERVICE_MESSAGE],
  ['truncatedJson', SERVICE_MESSAGE],
  ['bareNan', SERVICE_MESSAGE],
  ['tooFewPoints', SERVICE_MESSAGE],
  ['tooManyPoints', SERVICE_MESSAGE],
  ['unequalArrays', SERVICE_MESSAGE],
  ['outOfRange', SERVICE_MESSAGE],
])('in mode %s keeps the overlay under "%s" until Retry succeeds', async (mode, message) => {
  const { phone, firstOverlay } = await panInMode(mode);
  if (message === TIMEOUT_MESSAGE) await advanceTime(REQUEST_TIMEOUT_MS);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getOverlay()).toEqual(firstOverlay);

  phone.weather.mode = 'ok';
  await pressButton('Retry');
  await advanceTime(200);
  expect(screen.queryByText(message)).toBeNull();
  expect(getOverlay().bounds).not.toEqual(firstOverlay.bounds);
});

it('retries by itself after an error', async () => {
  const { phone } = await panInMode('serverError');
  phone.weather.mode = 'ok';
  await advanceTime(RETRY_INTERVAL_MS);
  expect(screen.queryByText(SERVICE_MESSAGE)).toBeNull();
});

it('keeps the banner while a retry is in flight', async () => {
  const { phone } = await panInMode('serverError');
  phone.weather.mode = 'slow';
  await pressButton('Retry');
  await advanceTime(1000);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.getByText(SERVICE_MESSAGE)).toBeOnTheScreen();
});

it.each(['invalidTimezone', 'unknownZone'])('in mode %s shows the new overlay', async (mode) => {
  const { firstOverlay } = await panInMode(mode);
  expect(getOverlay().bounds).not.toEqual(firstOverlay.bounds);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('says that null columns have no values, and recovers by itself', async () => {
  const { phone } = await panInMode('nullColumns');
  expect(screen.getByText(NO_VALUES_MESSAGE)).toBeOnTheScreen();
  phone.weather.mode = 'ok';
  jest.setSystemTime(Date.now() + INCOMPLETE_POINT_LIFETIME_MS + millisecondsInMinute);
  await waitForForecasts();
  expect(screen.queryByText(NO_VALUES_MESSAGE)).toBeNull();
});

describe('a clock that is five hours ahead', () => {
  function renderWithWrongClock() {
    const phone = createFakePhone();
    phone.state.clockErrorMs = 5 * millisecondsInHour;
    return renderApp({ phone });
  }

  it('is reported over the overlay', async () => {
    await renderWithWrongClock();
    expect(screen.getByText(/clock is about 5 hours out/)).toBeOnTheScreen();
    expect(getOverlay()).toBeDefined();
  });

  it('leaves no warning and no stale data once it is corrected', async () => {
    const phone = await renderWithWrongClock();
    phone.state.clockErrorMs = 0;
    await waitForForecasts();
    expect(screen.queryByText(/clock is about|^Stale/)).toBeNull();
  });
});

describe('after a 429', () => {
  it('keeps the overlay and says when forecasts resume', async () => {
    const { firstOverlay } = await panInMode('minutelyLimit');
    expect(screen.getByText(/^Forecasts resume in (59|60) s$/)).toBeOnTheScreen();
    expect(getOverlay()).toEqual(firstOverlay);
  });

  it('sends nothing for a pin or a pan', async () => {
    const { phone } = await panInMode('minutelyLimit');
    const requestCount = phone.weather.requests.length;
    await moveMapAndWait({ lat: 46.5, lon: 11.8 });
    await tapMap({ lat: 46.6, lon: 11.7 });
    await waitForForecasts();
    expect(phone.weather.requests).toHaveLength(requestCount);
  });

  it('sends nothing after a relaunch', async () => {
    const { phone } = await panInMode('hourlyLimit');
    const requestCount = phone.weather.requests.length;
    await relaunchApp(phone, 10 * millisecondsInMinute);
    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(phone.weather.requests).toHaveLength(requestCount);
  });

  it('resumes by itself', async () => {
    const { phone, firstOverlay } = await panInMode('minutelyLimit');
    phone.weather.mode = 'ok';
    await advanceTime(millisecondsInMinute);
    await advanceTime(200);
    expect(screen.queryByText(LIMIT_MESSAGE)).toBeNull();
    expect(getOverlay().bounds).not.toEqual(firstOverlay.bounds);
  });
});
