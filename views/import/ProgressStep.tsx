import {Disc} from '../../components/cover/Disc';
import {EmptyState} from '../../components/EmptyState';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {useBackHandler} from '../../components/useBackHandler';

interface ProgressStepProps {
  title: string;
  detail: string;
  /** From 0 to 1. Absent while the amount of work is unknown. */
  fraction?: number;
}

export function ProgressStep({title, detail, fraction}: ProgressStepProps) {
  // The work takes seconds and cannot be interrupted; its result must be seen.
  useBackHandler(() => undefined);
  return (
    <Screen>
      <EmptyState
        art={<Disc size={132} isSpinning />}
        title={title}
        body={detail}>
        {fraction !== undefined && (
          <ProgressBar label={title} fraction={fraction} />
        )}
      </EmptyState>
    </Screen>
  );
}
