import WeightStats from './WeightStats';
import { joinParts } from '../../format/quantities';
import {
  describeAlerts,
  describeChange,
  describePercentile,
  formatStep,
} from '../../format/weights';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import ResultPanel from '../ui/ResultPanel';

/** The live result of the weight being typed. */
export default function WeightResult({ patient, assessment, placeholder }) {
  const alerts =
    assessment && joinParts(...describeAlerts(assessment, patient).map(({ label }) => label));
  const spoken =
    assessment &&
    joinParts(alerts, describeChange(assessment).label, describePercentile(assessment).label);
  return (
    <ResultPanel testID="weight-result" placeholder={placeholder} spoken={spoken}>
      {assessment && (
        <>
          {alerts !== '' && (
            <Inline centered>
              <Badge tone="amber" label={alerts} />
            </Inline>
          )}
          <WeightStats
            assessment={assessment}
            note={formatStep(assessment, { withRate: assessment.isNewborn })}
          />
        </>
      )}
    </ResultPanel>
  );
}
