import { createChartController } from './chartController';
import { buildHistory } from '../../clinical/assessment';
import { babyWith, weightsAt } from '../../tests/support/examples';

test('a pinch goes on, and the point stays selected, if the chart is resized midway', () => {
  jest.useFakeTimers();
  const history = buildHistory(babyWith(), weightsAt('96: 6000'), 'WHO');
  const savedZoom = {};
  const create = (height) =>
    createChartController({ history, savedZoom, size: { width: 342, height } });
  const at = (scale) => ({ focalX: 60, scale, numberOfPointers: 2 });

  const before = create(300);
  before.step(1);
  before.beginPinch(at(1));
  before.pinch(at(2));
  const after = create(350);
  after.pinch(at(2));
  after.pinch(at(4));
  jest.runAllTimers();
  expect(after.getSnapshot()).toMatchObject({
    window: { from: 0, to: 25 },
    selected: { assessment: { isBirth: true } },
  });
});
