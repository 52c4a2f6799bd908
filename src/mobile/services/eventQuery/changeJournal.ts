import type { LocalEvent } from '../../database/events';

/** Beyond this many replacements, computing a view again is cheaper than replaying them. */
const MAX_JOURNAL_LENGTH = 500;

/** `previous` is null for a new event, and `next` for a deleted one. */
export interface EventReplacement {
  previous: LocalEvent | null;
  next: LocalEvent | null;
}

/** Returns the current value, which is the same object until an event changes. */
export type LiveView<Value> = () => Value;

export interface ChangeJournal {
  append(replacement: EventReplacement): void;
  /** A view catches up only when it is read, so that one without a reader costs nothing. */
  createView<Value>(
    computeValue: () => Value,
    updateValue: (value: Value, replacements: readonly EventReplacement[]) => Value,
  ): LiveView<Value>;
}

export function createChangeJournal(): ChangeJournal {
  const replacements: EventReplacement[] = [];
  let revision = 0;

  return {
    append(replacement) {
      revision += 1;
      if (replacements.push(replacement) > MAX_JOURNAL_LENGTH) {
        replacements.splice(0, MAX_JOURNAL_LENGTH / 2);
      }
    },
    createView(computeValue, updateValue) {
      let value: ReturnType<typeof computeValue>;
      let valueRevision = -Infinity;
      return () => {
        const missedCount = revision - valueRevision;
        if (missedCount > replacements.length) value = computeValue();
        else if (missedCount > 0) value = updateValue(value, replacements.slice(-missedCount));
        valueRevision = revision;
        return value;
      };
    },
  };
}
