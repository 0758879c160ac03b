import { createAccountStore, type AccountDependencies } from './accountStore';
import { createLeaderboardQueries } from '../leaderboard/leaderboardQueries';

/** Starts syncing at once if an account is signed in. */
export function createAccountStores(dependencies: AccountDependencies) {
  const leaderboardQueries = createLeaderboardQueries(dependencies.services);
  return { accountStore: createAccountStore(dependencies, leaderboardQueries), leaderboardQueries };
}
