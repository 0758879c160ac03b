import { createStore } from 'zustand/vanilla';

import { createAnonLabel, profileSchema, type Profile } from '@/domain/profile';
import { GUEST_PROFILE_ID } from '@/domain/session';
import { createRecordStorage } from '@/lib/storage';
import type { DeviceServices } from '@/services/deviceServices';

const GUEST_PROFILE_KEY = 'profile/guest';

export interface ProfileState {
  /** The active profile. The app shows and saves the sessions of `profile.id`. */
  profile: Profile;
  /** Throws when storage fails. */
  setGuestAnonymous(isAnonymous: boolean): void;
}

export type ProfileStore = ReturnType<typeof createProfileStore>;

export function createProfileStore({ storage, clock }: Pick<DeviceServices, 'storage' | 'clock'>) {
  const records = createRecordStorage(storage, profileSchema);
  const guestProfile = records.read(GUEST_PROFILE_KEY) ?? {
    id: GUEST_PROFILE_ID,
    nickname: null,
    isAnonymous: false,
    anonLabel: createAnonLabel(Math.random()),
    createdAt: new Date(clock.getWallTimeMs()).toISOString(),
  };

  return createStore<ProfileState>()((set, get) => ({
    profile: guestProfile,
    setGuestAnonymous(isAnonymous) {
      const profile = { ...get().profile, isAnonymous };
      records.write(GUEST_PROFILE_KEY, profile);
      set({ profile });
    },
  }));
}
