import type { Session } from '../session';

/** Oldest first. The id breaks ties, so that every device sorts the same sessions alike. */
function compareSessions(first: Session, second: Session): number {
  if (first.startedAt !== second.startedAt) return first.startedAt < second.startedAt ? -1 : 1;
  if (first.id !== second.id) return first.id < second.id ? -1 : 1;
  return 0;
}

/** Binary search for the first index whose session does not sort before `session`. */
function findLowerBound(sortedSessions: readonly Session[], session: Session): number {
  let low = 0;
  let high = sortedSessions.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareSessions(sortedSessions[middle]!, session) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns a sorted copy of `sortedSessions` without `removed` and with `added`.
 * Only the range that spans the changes is sorted again.
 */
export function mergeSessions(
  sortedSessions: readonly Session[],
  { removed, added }: { removed: readonly Session[]; added: readonly Session[] },
): readonly Session[] {
  const changed = [...removed, ...added].sort(compareSessions);
  const oldestChanged = changed[0];
  const newestChanged = changed.at(-1);
  if (!oldestChanged || !newestChanged) return sortedSessions;

  const startIndex = findLowerBound(sortedSessions, oldestChanged);
  const endIndex = findLowerBound(sortedSessions, newestChanged) + 1;
  const removedIds = new Set(removed.map((session) => session.id));
  const mergedRange = sortedSessions
    .slice(startIndex, endIndex)
    .filter((session) => !removedIds.has(session.id))
    .concat(added)
    .sort(compareSessions);
  return sortedSessions.slice(0, startIndex).concat(mergedRange, sortedSessions.slice(endIndex));
}
