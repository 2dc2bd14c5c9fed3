import { createSavedSpot, findSpotAt } from '@/domain/savedSpots/savedSpot';

import { createSpot } from '../../support/savedSpots';

const DRAFT = { name: 'Fuji', lat: 35.36, lon: 138.73, timezone: null };

test('a spot saved without a response has an estimated zone', () => {
  expect(createSavedSpot(DRAFT, 'id', 0)).toMatchObject({
    timezone: 'Asia/Tokyo',
    isTimezoneEstimated: true,
  });
});

test('a spot saved with a response has that response’s zone', () => {
  expect(createSavedSpot({ ...DRAFT, timezone: 'Asia/Seoul' }, 'id', 0)).toMatchObject({
    timezone: 'Asia/Seoul',
    isTimezoneEstimated: false,
  });
});

test('a longitude beyond the antimeridian is wrapped', () => {
  expect(createSavedSpot({ ...DRAFT, lon: 190.5 }, 'id', 0).lon).toBe(-169.5);
});

describe('findSpotAt', () => {
  const spots = [createSpot('Car park', { lat: 54.4501 }), createSpot('Ridge', { lat: 54.4504 })];

  test('finds a spot at a pin’s precision', () => {
    expect(findSpotAt(spots, { lat: 54.45, lon: -3.05 })?.name).toBe('Car park');
  });

  test('prefers an exact match to a neighbour', () => {
    expect(findSpotAt(spots, { lat: 54.4504, lon: -3.05 })?.name).toBe('Ridge');
  });

  test('finds nothing 200 m away', () => {
    expect(findSpotAt(spots, { lat: 54.452, lon: -3.05 })).toBeNull();
  });
});
