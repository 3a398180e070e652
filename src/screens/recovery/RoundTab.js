import { RoundList } from '../../components/recovery/RoundList.js';
import { RoundProgress } from '../../components/recovery/RoundProgress.js';
import { RunSheetButton } from '../../components/recovery/RunSheetButton.js';

export function RoundTab({ filter, emptyAction }) {
  return (
    <RoundList
      filter={filter}
      emptyAction={emptyAction}
      renderHeader={(round) =>
        round && (
          <RoundProgress
            round={round}
            title="Today's round"
            action={<RunSheetButton filter={filter} variant="ghost" className="-mr-3" />}
          />
        )
      }
    />
  );
}
