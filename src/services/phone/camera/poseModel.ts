import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import { z } from 'zod';

import { createRecordStorage, type KeyValueStorage } from '@/lib/storage';

import { MODEL_INPUT_BYTE_LENGTH } from './modelInput';
import modelAssetId from '../../../../assets/models/movenet-lightning.tflite';

const DELEGATE_LOAD_TIMEOUT_MS = 5000;
const DELEGATE_FAILURE_COUNT_KEY = 'camera/delegateFailureCount';
const MAX_DELEGATE_FAILURE_COUNT = 2;

/** An Android release keeps assets as resources, which fast-tflite cannot open. */
async function getModelFileUrl(): Promise<string> {
  const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
  if (localUri === null) throw new Error('The pose model asset has no localUri');
  return localUri;
}

async function loadDelegatedModel(url: string): Promise<TfliteModel> {
  const delegate = Platform.OS === 'ios' ? 'core-ml' : 'android-gpu';
  const model = await loadTensorflowModel({ url }, [delegate]);
  // Like the camera, `run` uses another thread. Android's OpenGL backend loads but fails there.
  await model.run([new ArrayBuffer(MODEL_INPUT_BYTE_LENGTH)]);
  return model;
}

function loadDelegatedModelWithTimeout(url: string): Promise<TfliteModel> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`The delegate did not load within ${DELEGATE_LOAD_TIMEOUT_MS} ms`)),
      DELEGATE_LOAD_TIMEOUT_MS,
    );
    loadDelegatedModel(url)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}

/** Loads the bundled model on the hardware delegate, or on the CPU if that fails or times out. */
export async function loadPoseModel(storage: KeyValueStorage): Promise<TfliteModel> {
  const url = await getModelFileUrl();
  const records = createRecordStorage(storage, z.number());
  const failureCount = records.read(DELEGATE_FAILURE_COUNT_KEY) ?? 0;

  if (failureCount < MAX_DELEGATE_FAILURE_COUNT) {
    try {
      // The delegate compiles synchronously, so no timer can interrupt a hang or a native crash
      // there. Recording the failure in advance lets a later launch avoid it.
      records.write(DELEGATE_FAILURE_COUNT_KEY, failureCount + 1);
      const model = await loadDelegatedModelWithTimeout(url);
      records.remove(DELEGATE_FAILURE_COUNT_KEY);
      return model;
    } catch (error) {
      console.warn('Loading the pose model on the CPU because the delegate failed', error);
    }
  }
  return loadTensorflowModel({ url }, []);
}
