import { z } from 'zod';

/** No nickname can look like a label, because nicknames have no hyphen. */
const ANON_LABEL_PREFIX = 'Athlete-';

export const profileSchema = z.object({
  /** The account id, or `GUEST_PROFILE_ID`. */
  id: z.string().min(1),
  nickname: z.string().nullable(),
  isAnonymous: z.boolean(),
  anonLabel: z.string(),
  createdAt: z.iso.datetime(),
});

export type Profile = z.infer<typeof profileSchema>;

/** Maps `randomFraction` in [0, 1) to a label from "Athlete-1000" to "Athlete-9999". */
export function createAnonLabel(randomFraction: number): string {
  return `${ANON_LABEL_PREFIX}${1000 + Math.floor(randomFraction * 9000)}`;
}

export function isAnonLabel(displayName: string): boolean {
  return displayName.startsWith(ANON_LABEL_PREFIX);
}

/** The name that other athletes see on a leaderboard. */
export function getDisplayName(profile: Omit<Profile, 'id' | 'createdAt'>): string {
  return profile.isAnonymous ? profile.anonLabel : (profile.nickname ?? profile.anonLabel);
}
