import '../../../../../test/support/phone/installNativeModules';

import { Platform } from 'react-native';

import { createMemoryStorage } from '../../../../../test/support/memoryStorage';
import { nativeTflite, resetNativeTflite } from '../../../../../test/support/phone/nitroModules';
import { loadPoseModel } from '../poseModel';

function throwInterpreterError(): never {
  throw new Error('Failed to create TFLite interpreter!');
}

function createHangingModel() {
  return { run: () => new Promise(() => undefined) };
}

/** Starts a load and discards its timers mid-way, as when the process dies. */
async function crashDuringLoad(storage): Promise<void> {
  nativeTflite.createModel.mockImplementationOnce(createHangingModel);
  void loadPoseModel(storage);
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.replaceProperty(Platform, 'OS', 'android');
  resetNativeTflite();
});

it('gives the loader a file:// address in an Android release', async () => {
  await loadPoseModel(createMemoryStorage());

  expect(nativeTflite.loadAsset.mock.calls).toEqual([[expect.stringMatching(/^file:\/\//)]]);
});

it.each([
  ['ios', 'core-ml'],
  ['android', 'android-gpu'],
] as const)('uses the hardware delegate on %s', async (platform, expectedDelegate) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect((await loadPoseModel(createMemoryStorage())).delegates).toEqual([expectedDelegate]);
});

describe('uses the CPU', () => {
  it('when the delegate fails to load', async () => {
    nativeTflite.createModel.mockImplementationOnce(throwInterpreterError);

    expect((await loadPoseModel(createMemoryStorage())).delegates).toEqual([]);
  });

  it('when the delegate loads but fails to run', async () => {
    nativeTflite.invoke.mockImplementationOnce(throwInterpreterError);

    expect((await loadPoseModel(createMemoryStorage())).delegates).toEqual([]);
  });

  it('when the delegate takes 5 s', async () => {
    nativeTflite.createModel.mockImplementationOnce(createHangingModel);
    const modelPromise = loadPoseModel(createMemoryStorage());

    await jest.advanceTimersByTimeAsync(4999);
    expect(nativeTflite.createModel).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect((await modelPromise).delegates).toEqual([]);
  });

  it('after two launches that died while the delegate loaded', async () => {
    const storage = createMemoryStorage();
    await crashDuringLoad(storage);
    await crashDuringLoad(storage);

    expect((await loadPoseModel(storage)).delegates).toEqual([]);
  });

  it('when storage is full', async () => {
    const storage = createMemoryStorage();
    storage.isFull = true;

    expect((await loadPoseModel(storage)).delegates).toEqual([]);
  });
});

it('keeps using the delegate when its failures are not consecutive', async () => {
  const storage = createMemoryStorage();
  await crashDuringLoad(storage);
  await loadPoseModel(storage);
  await crashDuringLoad(storage);

  expect((await loadPoseModel(storage)).delegates).toEqual(['android-gpu']);
});
