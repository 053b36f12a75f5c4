import { journeys } from '../journeys';
import { test } from './fixtures';

for (const [group, members] of Object.entries(journeys)) {
  test.describe(group, () => {
    for (const [name, journey] of Object.entries(members)) test(name, ({ app }) => journey(app));
  });
}
