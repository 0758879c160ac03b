import { createApiError, defineCallable, requireUid } from '../callable';
import { getNicknameRef, profiles } from '../collections';
import { runTransaction } from '../transactions';
import { requireActiveProfile } from './activeProfile';

export const claimNickname = defineCallable('claimNickname', ({ nickname }, request) => {
  const uid = requireUid(request);
  const nicknameRef = getNicknameRef(nickname);

  return runTransaction(async (transaction) => {
    const profile = requireActiveProfile(await transaction.get(profiles.doc(uid)));
    const owner = (await transaction.get(nicknameRef)).data();
    if (owner && owner.uid !== uid) {
      throw createApiError({ reason: 'nickname-taken' }, 'Nickname taken');
    }

    if (!owner) {
      transaction.set(nicknameRef, { uid });
      if (profile.nickname) transaction.delete(getNicknameRef(profile.nickname));
    }
    transaction.update(profiles.doc(uid), { nickname });
    return { nickname };
  });
});
