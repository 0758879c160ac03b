// Replaces the camera pipeline's native modules. Import this before the code under test.
import { Asset as mockAsset } from './expoAsset';
import { installNativeCamera } from './nativeCamera';
import { NitroModules as mockNitroModules } from './nitroModules';
import { workletsApi as mockWorkletsApi } from './workletRuntime';

jest.mock('../../../assets/models/movenet-lightning.tflite', () => 1);
jest.mock('expo-asset', () => ({ Asset: mockAsset }));
jest.mock('react-native-nitro-modules', () => ({ NitroModules: mockNitroModules }));
jest.mock('react-native-worklets-core', () => ({ Worklets: mockWorkletsApi }));
installNativeCamera();
