import { acceptance } from './acceptance';
import { daysWork } from './daysWork';
import { typing } from './typing';

/** Each runs through the real screens in Chromium and under both native presets. */
export const journeys = { acceptance, daysWork, typing };
