import { selectCentralPoints } from './selectCentralPoints';

const OUTLYING_POINT = { lat: 54.84, lon: 83.1 };

function createCentralPoints(count) {
  return Array.from({ length: count }, (_, index) => ({ lat: 55 + index / 1000, lon: 82.9 }));
}

test('omits an outlying point among many', () => {
  const points = selectCentralPoints([OUTLYING_POINT, ...createCentralPoints(39)]);

  expect(points).toHaveLength(20);
  expect(points).not.toContain(OUTLYING_POINT);
});

test('keeps an outlying point among a few', () => {
  expect(selectCentralPoints([OUTLYING_POINT, ...createCentralPoints(9)])).toContain(
    OUTLYING_POINT,
  );
});
