export { claimNickname } from './account/claimNickname';
export { deleteAccount } from './account/deleteAccount';
export { getLeaderboard } from './leaderboard/getLeaderboard';
export { renameEntries } from './leaderboard/renameEntries';
export { deleteSession } from './sessions/deleteSession';
export { postSession } from './sessions/postSession';
export { requestCode } from './signIn/requestCode';
export { verifyCode } from './signIn/verifyCode';
