import { captureRef } from 'react-native-view-shot';

/** A PNG of a mounted chart. As a data URI it is never written to disk. */
export const captureChart = (view) => captureRef(view, { format: 'png', result: 'data-uri' });
