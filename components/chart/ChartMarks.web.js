import { buildMark } from './marks';

/** A plain element for each point, which a browser draws cheaply and a test can find. */
export default function ChartMarks({ marks, testID }) {
  return marks.map(({ assessment, x, y }) => (
    <path key={assessment.id} data-testid={testID} {...buildMark(assessment.tone, x, y)} />
  ));
}
