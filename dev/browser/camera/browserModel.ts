import { Asset } from 'expo-asset';

import modelAssetId from '../../../assets/models/movenet-lightning.tflite';
import { loadLitertModel, type LitertModel } from '../../litertModel';

let modelPromise: Promise<LitertModel> | undefined;

export function loadBrowserModel(): Promise<LitertModel> {
  modelPromise ??= loadLitertModel('/wasm/', Asset.fromModule(modelAssetId).uri);
  return modelPromise;
}
