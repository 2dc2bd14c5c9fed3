import { createFakePhone } from '../support/createFakePhone';
import { LAKE_DISTRICT } from '../support/locations';
import {
  advanceTime,
  pressButton,
  renderApp,
  tapMap,
  getMapProps,
  waitForForecasts,
} from '../support/renderApp';
import { getDay, getSheet, listLabels, renderSheet } from '../support/spotSheet';

const EVENT_LABEL = /^Sun(rise|set) /;
const BADGE_LABEL = /^(Fog|High cloud) /;
const MIDSUMMER = '2027-06-21T01:00:00Z';

const listEvents = (scope) => listLabels(scope.queryAllByRole('img', { name: EVENT_LABEL }));
const listBadges = (scope) => listLabels(scope.queryAllByRole('img', { name: BADGE_LABEL }));

describe('dropping a pin', () => {
  it('acceptance check 2: shows three days of London times with an azimuth and both badges for each event', async () => {
    await renderSheet();
    expect(getSheet().getByText('Europe/London · UTC+1')).toBeOnTheScreen();
    expect(listEvents(getDay('Tomorrow Tue 12 Oct'))).toEqual([
      'Sunrise 07:34, ESE 101°',
      'Sunset 18:22, WSW 258°',
    ]);
    for (const title of ['Tomorrow Tue 12 Oct', 'Wednesday 13 Oct', 'Thursday 14 Oct']) {
      expect(listEvents(getDay(title))).toEqual([
        expect.stringMatching(/^Sunrise 07:3\d, ESE 10\d°$/),
        expect.stringMatching(/^Sunset 18:\d\d, WSW 25\d°$/),
      ]);
      expect(listBadges(getDay(title))).toEqual(
        Array(4).fill(expect.stringMatching(/^(Fog|High cloud) \d+%$/)),
      );
    }
  });

  it('shows the coordinates, the time there and the elevation', async () => {
    await renderSheet();
    expect(getSheet().getByRole('heading', { name: '54.450° N, 3.050° W' })).toBeOnTheScreen();
    expect(getSheet().getByText(/^21:04 there now · Elevation \d+\sm$/)).toBeOnTheScreen();
  });

  it('shows approximate solar times before the forecast arrives', async () => {
    await renderApp();
    await tapMap(LAKE_DISTRICT);
    expect(getSheet().getByText('Europe/London · approximate')).toBeOnTheScreen();
    expect(listEvents(getSheet())[0]).toBe('Sunrise ≈07:34, ESE 101°');
    expect(getSheet().getAllByRole('progressbar')).not.toHaveLength(0);
  });
});

describe('local time', () => {
  it('acceptance check 3: is that of Tokyo after picking Japan, although the device is at UTC−5', async () => {
    await renderApp();
    expect(new Date().getTimezoneOffset()).toBe(300);
    await pressButton('Countries');
    await pressButton(/^Japan/);
    await waitForForecasts();
    await tapMap(getMapProps().camera.center);
    await waitForForecasts();
    expect(getSheet().getByText('Asia/Tokyo · UTC+9')).toBeOnTheScreen();
    expect(getSheet().getByText(/^05:04 there now/)).toBeOnTheScreen();
    expect(listEvents(getDay('Today Tue 12 Oct'))).toEqual([
      expect.stringMatching(/^Sunrise 05:[45]\d/),
      expect.stringMatching(/^Sunset 17:[0-2]\d/),
    ]);
  });

  it('follows a clock change between the listed days', async () => {
    await renderSheet({ time: '2027-10-29T20:00:00Z' });
    expect(listEvents(getDay('Tomorrow Sat 30 Oct'))[0]).toMatch(/^Sunrise 08:/);
    expect(listEvents(getDay('Sunday 31 Oct'))[0]).toMatch(/^Sunrise 07:/);
  });

  it('uses a 12-hour clock when the phone does', async () => {
    const getLocalePreferences = () => ({ uses24HourClock: false, usesMiles: false });
    await renderSheet({ phone: createFakePhone({ getLocalePreferences }) });
    expect(listEvents(getSheet())[1]).toBe('Sunset 6:22\u00A0PM, WSW 258°');
  });
});

describe('solar times', () => {
  it('acceptance check 4: match the almanac for London on 21 June, with sunrise at 49° NE', async () => {
    await renderSheet({ pin: { lat: 51.5, lon: -0.13 }, time: MIDSUMMER });
    // astronomy-engine gives 04:43:07 at 48.9° and 21:21:28 at 311.1°.
    expect(listEvents(getDay('Today Mon 21 Jun'))).toEqual([
      'Sunrise 04:43, NE 49°',
      expect.stringMatching(/^Sunset 21:2[12], NW 311°$/),
    ]);
  });

  it('include the blue and golden hour of each event', async () => {
    await renderSheet();
    const tomorrow = getDay('Tomorrow Tue 12 Oct');
    expect(tomorrow.getByText(/^Blue 06:5\d–07:1\d$/)).toBeOnTheScreen();
    expect(tomorrow.getByText(/^Golden 07:1\d–08:2\d$/)).toBeOnTheScreen();
    expect(tomorrow.getByText(/^Golden 17:3\d–18:4\d$/)).toBeOnTheScreen();
    expect(tomorrow.getByText(/^Blue 18:4\d–18:5\d$/)).toBeOnTheScreen();
  });

  it('count down to the next event', async () => {
    await renderSheet();
    await advanceTime(60_000);
    expect(getSheet().getByText(/^Sun(rise|set) in/)).toHaveTextContent('Sunrise in 10 h 29 min');
  });
});

describe('the forecast window', () => {
  const MIDDAY = '2027-10-11T11:00:00Z';
  const NO_VALUES = ['Fog not available', 'High cloud not available'];

  it('gives no values for an event that has passed', async () => {
    await renderSheet({ time: MIDDAY });
    expect(getDay('Today Mon 11 Oct').getByText('Already passed.')).toBeOnTheScreen();
    expect(listBadges(getDay('Today Mon 11 Oct')).slice(0, 2)).toEqual(NO_VALUES);
  });

  it('gives no values for an event beyond 72 hours', async () => {
    await renderSheet({ time: MIDDAY });
    expect(getDay('Thursday 14 Oct').getByText('Beyond the 72-hour forecast.')).toBeOnTheScreen();
    expect(listBadges(getDay('Thursday 14 Oct')).slice(2)).toEqual(NO_VALUES);
  });

  it('marks low confidence from the first event beyond 24 hours', async () => {
    await renderSheet({ time: MIDDAY });
    const noteCounts = ['Today Mon 11 Oct', 'Tomorrow Tue 12 Oct', 'Wednesday 13 Oct'].map(
      (title) => getDay(title).queryAllByText('Low confidence').length,
    );
    expect(noteCounts).toEqual([0, 1, 1]);
  });
});

describe('high latitudes', () => {
  const SVALBARD = { lat: 78, lon: 15.6 };

  it('acceptance check 10: read "Sun does not set" with no badge at 78° N on 21 June', async () => {
    await renderSheet({ pin: SVALBARD, time: MIDSUMMER });
    expect(getDay('Today Mon 21 Jun').getByText('Sun does not set')).toBeOnTheScreen();
    expect(listBadges(getDay('Today Mon 21 Jun'))).toEqual([]);
    expect(listEvents(getSheet())).toEqual([]);
  });

  it('disable the sunrise button while there is no sunrise', async () => {
    await renderSheet({ pin: SVALBARD, time: MIDSUMMER });
    expect(getSheet().getByRole('button', { name: 'Set slider to sunrise' })).toBeDisabled();
  });

  it('list the golden light of a polar night', async () => {
    await renderSheet({ pin: { lat: 67.93, lon: 13.09 }, time: '2027-12-21T07:00:00Z' });
    expect(getDay('Today Tue 21 Dec').getByText('Sun does not rise')).toBeOnTheScreen();
    expect(getDay('Today Tue 21 Dec').getByText('Golden 10:06–14:05')).toBeOnTheScreen();
  });

  it('list a sunset after midnight under the evening before', async () => {
    await renderSheet({ pin: { lat: 64.15, lon: -21.94 }, time: MIDSUMMER });
    expect(listEvents(getDay('Today Mon 21 Jun'))[1]).toMatch(/^Sunset 00:04 \+1 day/);
  });

  it('show a sunrise alone on the day when polar day begins', async () => {
    await renderSheet({ pin: { lat: 69.65, lon: 18.96 }, time: '2027-05-17T12:00:00Z' });
    const tomorrow = getDay('Tomorrow Tue 18 May');
    expect(listEvents(tomorrow)).toEqual([expect.stringMatching(/^Sunrise/)]);
    expect(tomorrow.getByText('Sun does not set')).toBeOnTheScreen();
  });
});
