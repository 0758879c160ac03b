import type { CollectionReference, Query, Timestamp } from 'firebase-admin/firestore';

import type { Board } from '@/domain/leaderboard/leaderboard';
import type { Profile } from '@/domain/profile';
import type { UploadedSession, Verdict } from '@/domain/sync/sessionUpload';

import { firestore } from './admin';

export interface ProfileDocument extends Omit<Profile, 'id'> {
  /** Set by the first step of account deletion. No function adds data to such an account. */
  isDeleting?: true;
}

export interface SessionDocument extends UploadedSession {
  status: Verdict;
  changedAtMs: number;
  /** The UTC day that the reps are credited to. */
  dayKey: string;
  /** One string, because Firestore encodes and indexes each nested value separately. */
  detailJson: string | null;
}

interface SessionTombstone {
  status: 'deleted';
  changedAtMs: number;
}

export interface EntryDocument {
  uid: string;
  displayName: string;
  value: number;
  updatedAt: Timestamp;
  /** The TTL field. Absent on boards that never reset. */
  expiresAt?: Timestamp;
}

export interface SignInCodeDocument {
  codeHash: string;
  failedAttemptCount: number;
  expiresAt: Timestamp;
}

interface SendHistoryDocument {
  sendTimesMs: number[];
  expiresAt: Timestamp;
}

function getCollection<Document>(path: string) {
  return firestore.collection(path) as CollectionReference<Document>;
}

export const profiles = getCollection<ProfileDocument>('profiles');
export const signInCodes = getCollection<SignInCodeDocument>('signInCodes');
export const sendHistories = getCollection<SendHistoryDocument>('sendHistories');

export function getNicknameRef(nickname: string) {
  return getCollection<{ uid: string }>('nicknames').doc(nickname.toLowerCase());
}

export function getSessions(uid: string) {
  return getCollection<SessionDocument | SessionTombstone>(`profiles/${uid}/sessions`);
}

export function querySyncedSessions(uid: string) {
  return getSessions(uid).where('status', '==', 'synced') as Query<SessionDocument>;
}

export function getLastChangeRef(uid: string) {
  return getCollection<{ changedAtMs: number }>(`profiles/${uid}/sync`).doc('lastChange');
}

export function getEntries(board: Board, periodKey: string) {
  return getCollection<EntryDocument>(`leaderboard/${board}_${periodKey}/entries`);
}

export function queryAthleteEntries(uid: string) {
  return firestore.collectionGroup('entries').where('uid', '==', uid) as Query<EntryDocument>;
}
