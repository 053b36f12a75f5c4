import { markOf } from './marks';
import { toneOf } from '../../format/readings';

/** A plain element for each point, which a browser draws cheaply and a test can find. */
export default function ChartMarks({ marks, testID }) {
  return marks.map(({ reading, x, y }) => (
    <path key={reading.id} data-testid={testID} {...markOf(toneOf(reading), x, y)} />
  ));
}
