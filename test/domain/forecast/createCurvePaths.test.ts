import { createCurvePaths } from '@/domain/forecast/createCurvePaths';

const SIZE = { width: 100, height: 52 };

test('a curve spans the width, and its stroke stays inside the height', () => {
  expect(createCurvePaths([0, 100], SIZE).line).toBe('M0,51L100,1');
});

test('a null splits the curve instead of dropping it to zero', () => {
  expect(createCurvePaths([50, 50, null, 50, 50], SIZE).line).toBe('M0,26L25,26M75,26L100,26');
});

test('a series of nulls draws nothing', () => {
  expect(createCurvePaths([null, null], SIZE)).toEqual({ line: '', area: '' });
});
