import { acceptance } from './acceptance';
import { daysWork } from './daysWork';
import { keeping } from './keeping';
import { outOfOrder } from './outOfOrder';
import { sittings } from './sittings';
import { typing } from './typing';
import { unsavedFeeds } from './unsavedFeeds';
import { verdicts } from './verdicts';

/** Each runs through the real screens in Chromium and under both native presets. */
export const journeys = {
  acceptance,
  daysWork,
  verdicts,
  typing,
  outOfOrder,
  unsavedFeeds,
  sittings,
  keeping,
};
