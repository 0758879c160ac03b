import { getDisplayName } from '@/domain/profile';

import { useAppStore } from '../appContext';

export function useDisplayName(): string {
  return useAppStore('profile', (state) => getDisplayName(state.profile));
}
