import type { Query } from 'firebase-admin/firestore';

import { MAX_EXACT_RANK, rankEntries, TOP_ROW_COUNT } from '@/domain/leaderboard/leaderboard';
import { getDisplayName } from '@/domain/profile';

import { requireActiveProfile } from '../account/activeProfile';
import { defineCallable, requireUid } from '../callable';
import { getEntries, profiles, type EntryDocument } from '../collections';

async function computeRank(entries: Query<EntryDocument>, value: number): Promise<number> {
  const higherEntries = await entries
    .where('value', '>', value)
    .limit(MAX_EXACT_RANK)
    .count()
    .get();
  return higherEntries.data().count + 1;
}

export const getLeaderboard = defineCallable(
  'getLeaderboard',
  async ({ board, periodKey }, request) => {
    const uid = requireUid(request);
    const entries = getEntries(board, periodKey);
    const [profile, topEntries] = await Promise.all([
      profiles.doc(uid).get(),
      entries.orderBy('value', 'desc').limit(TOP_ROW_COUNT).get(),
    ]);
    // Taken from the profile, because `renameEntries` may not have run yet.
    const ownName = getDisplayName(requireActiveProfile(profile));

    const rows = rankEntries(
      topEntries.docs.map((entry) => {
        const { displayName, value } = entry.data();
        const isMe = entry.id === uid;
        return { displayName: isMe ? ownName : displayName, value, isMe };
      }),
    );
    const ownTopRow = rows.find((row) => row.isMe);
    if (ownTopRow) return { rows, ownRow: ownTopRow };

    const value = (await entries.doc(uid).get()).data()?.value;
    if (value === undefined) return { rows, ownRow: null };
    const rank = await computeRank(entries, value);
    return { rows, ownRow: { rank, displayName: ownName, value, isMe: true } };
  },
);
