import { holdPose, performReps } from '../../../../dev/athlete/movements';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { openDrafts, startWorkout } from '../../../../test/support/workoutHarness';

function finishWorkout() {
  const workout = startWorkout();
  workout.playMovements(performReps(3));
  workout.store.getState().endWorkout();
  return workout;
}

function readDraftsAfterRestart(storage) {
  return openDrafts(storage).draftStore.getState().drafts;
}

test('the reps and refusals of a killed app are a draft at the next launch', () => {
  const workout = startWorkout();

  workout.playMovements(performReps(2), performReps(1, { bottomAngle: 110 }), performReps(1));

  const [{ session, detail }] = readDraftsAfterRestart(workout.storage);
  expect(session.reps).toBe(3);
  expect(detail.repEvents.map((rep) => rep.index)).toEqual([0, 1, 2]);
  expect(detail.refusedAttempts).toMatchObject([{ reason: 'too-shallow' }]);
});

test('a lost camera leaves a free workout as a draft', () => {
  const workout = startWorkout();

  workout.playMovements(performReps(2));
  workout.store.getState().handleCameraFailure('busy');

  expect(workout.getDraft().session.reps).toBe(2);
});

test('the hundredth rep takes as many writes as the first', () => {
  const workout = startWorkout();
  const setSpy = jest.spyOn(workout.storage, 'set');

  workout.playMovements(performReps(1));
  const writesPerRep = setSpy.mock.calls.length;
  workout.playMovements(performReps(99));

  expect(setSpy).toHaveBeenCalledTimes(100 * writesPerRep);
});

test('a second draft does not replace the first', () => {
  const storage = createMemoryStorage();
  const drafts = [finishWorkout().getDraft(), finishWorkout().getDraft()];

  drafts.forEach(openDrafts(storage).draftStore.getState().addDraft);

  expect(readDraftsAfterRestart(storage)).toEqual(drafts);
});

test('saving moves the draft and its rep events into the history', () => {
  const { draftStore, storage, getDraft } = finishWorkout();
  const { session, detail } = getDraft();

  draftStore.getState().saveDraft({ session, detail });

  const restarted = openDrafts(storage);
  expect(restarted.sessionRepository.listSessions('local')).toEqual([session]);
  expect(restarted.sessionRepository.readDetail(session.id)).toEqual(detail);
  expect(restarted.draftStore.getState().drafts).toEqual([]);
});

test('a draft saved by a signed-in athlete is pending', () => {
  const { draftStore, profileStore, sessionRepository, getDraft } = finishWorkout();
  profileStore.setState(({ profile }) => ({ profile: { ...profile, id: 'account-1' } }));

  draftStore.getState().saveDraft(getDraft());

  expect(sessionRepository.listSessions('account-1')).toMatchObject([{ syncState: 'pending' }]);
});

test('a challenge of more than 90 reps is saved as rejected', () => {
  const workout = startWorkout({ mode: 'challenge' });
  workout.playMovements(performReps(91, { repDurationMs: 600 }), holdPose(6000));

  workout.draftStore.getState().saveDraft(workout.getDraft());

  expect(workout.sessionRepository.listSessions('local')).toMatchObject([
    { reps: 91, syncState: 'rejected' },
  ]);
});

test('a set done on a full disk can be saved once there is space', () => {
  const workout = startWorkout();
  const { saveDraft } = workout.draftStore.getState();
  workout.storage.isFull = true;
  workout.playMovements(performReps(3));
  workout.store.getState().endWorkout();
  expect(() => saveDraft(workout.getDraft())).toThrow();

  workout.storage.isFull = false;
  saveDraft(workout.getDraft());

  expect(workout.sessionRepository.listSessions('local')).toMatchObject([{ reps: 3 }]);
});

test('a draft is not offered again when the app was killed in the middle of Save', () => {
  const { sessionRepository, storage, getDraft } = finishWorkout();

  sessionRepository.saveRecords([getDraft()]);

  expect(readDraftsAfterRestart(storage)).toEqual([]);
});

test.each([
  { keepsLocalData: true, expectedProfileIds: ['local'] },
  { keepsLocalData: false, expectedProfileIds: [] },
])(
  'deleting an account with keepsLocalData $keepsLocalData leaves drafts of $expectedProfileIds',
  ({ keepsLocalData, expectedProfileIds }) => {
    const workout = startWorkout({ profileId: 'account-1' });
    workout.playMovements(performReps(1));
    workout.store.getState().endWorkout();

    workout.draftStore.getState().releaseDrafts('account-1', { keepsLocalData });

    const profileIds = readDraftsAfterRestart(workout.storage).map(
      ({ session }) => session.profileId,
    );
    expect(profileIds).toEqual(expectedProfileIds);
  },
);
