import { journeys } from '../journeys';
import { onEmptyPhone } from './driver';

const app = onEmptyPhone();

describe.each(Object.keys(journeys))('%s', (group) => {
  test.each(Object.keys(journeys[group]))('%s', async (name) => {
    expect.hasAssertions();
    await app.launch();
    await journeys[group][name](app);
  });
});
