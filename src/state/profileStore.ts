import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createAnonLabel, profileSchema, type Profile } from '@/domain/profile';
import { GUEST_PROFILE_ID } from '@/domain/session';
import { createRecordStorage } from '@/lib/storage';
import type { DeviceServices } from '@/services/deviceServices';

const GUEST_PROFILE_KEY = 'profile/guest';
const ACCOUNT_KEY = 'profile/account';

const accountSchema = z.object({ profile: profileSchema, email: z.string() });

export interface ProfileState {
  /** The active profile. The app shows and saves the sessions of `profile.id`. */
  profile: Profile;
  /** The account's address, or `null` for the guest. */
  email: string | null;
  /** Throws when storage fails. */
  setGuestAnonymous(isAnonymous: boolean): void;
  /** Makes the account's profile the active one. Throws when storage fails. */
  setAccount(account: z.infer<typeof accountSchema>): void;
  /** Makes the guest's profile the active one. */
  clearAccount(): void;
}

export type ProfileStore = ReturnType<typeof createProfileStore>;

export function createProfileStore({ storage, clock }: Pick<DeviceServices, 'storage' | 'clock'>) {
  const guestRecords = createRecordStorage(storage, profileSchema);
  const accountRecords = createRecordStorage(storage, accountSchema);
  let guestProfile = guestRecords.read(GUEST_PROFILE_KEY) ?? {
    id: GUEST_PROFILE_ID,
    nickname: null,
    isAnonymous: false,
    anonLabel: createAnonLabel(Math.random()),
    createdAt: new Date(clock.getWallTimeMs()).toISOString(),
  };

  return createStore<ProfileState>()((set, get) => ({
    ...(accountRecords.read(ACCOUNT_KEY) ?? { profile: guestProfile, email: null }),
    setGuestAnonymous(isAnonymous) {
      const profile = { ...guestProfile, isAnonymous };
      guestRecords.write(GUEST_PROFILE_KEY, profile);
      guestProfile = profile;
      if (get().profile.id === GUEST_PROFILE_ID) set({ profile });
    },
    setAccount(account) {
      accountRecords.write(ACCOUNT_KEY, account);
      set(account);
    },
    clearAccount() {
      accountRecords.remove(ACCOUNT_KEY);
      set({ profile: guestProfile, email: null });
    },
  }));
}
