import { acceptance } from './acceptance';
import { daysWork } from './daysWork';
import { keeping } from './keeping';
import { outOfOrder } from './outOfOrder';
import { typing } from './typing';
import { verdicts } from './verdicts';

/** Each runs through the real screens in Chromium and under both native presets. */
export const journeys = { acceptance, daysWork, verdicts, typing, outOfOrder, keeping };
