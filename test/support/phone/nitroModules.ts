// Replaces react-native-nitro-modules with the native half of react-native-fast-tflite, after its
// cpp/HybridTfliteModel.cpp and HybridAssetLoader.kt.
import { markAsHostValue } from './workletRuntime';

export const MODEL_OUTPUT_LENGTH = 17 * 3;
const MODEL_INPUT_LENGTH = 192 * 192 * 3;

export const nativeTflite = {
  loadAsset: jest.fn(),
  createModel: jest.fn(),
  /** The interpreter: takes the input tensor and returns the output values. */
  invoke: jest.fn(),
};

/** As on a Nitro hybrid object, the methods are on the prototype and do not cross unboxed. */
class NativeModel {
  private inputTensor = new Uint8Array(MODEL_INPUT_LENGTH);
  private outputTensor = new Float32Array(MODEL_OUTPUT_LENGTH);

  constructor(readonly delegates: string[]) {}

  runSync([input]: ArrayBuffer[]): ArrayBuffer[] {
    // An input of the wrong size is silently ignored, and the output buffer is reused.
    if (input.byteLength === MODEL_INPUT_LENGTH) this.inputTensor = new Uint8Array(input).slice();
    this.outputTensor.set(nativeTflite.invoke(this.inputTensor));
    return [this.outputTensor.buffer];
  }

  async run(inputs: ArrayBuffer[]): Promise<ArrayBuffer[]> {
    return this.runSync(inputs);
  }
}

export function resetNativeTflite(): void {
  nativeTflite.loadAsset.mockReset().mockImplementation(async (url: string) => {
    if (!url.includes('://')) throw new Error(`MalformedURLException: no protocol: ${url}`);
    return new ArrayBuffer(0);
  });
  nativeTflite.createModel
    .mockReset()
    .mockImplementation((_data, delegates) => new NativeModel(delegates));
  nativeTflite.invoke.mockReset().mockReturnValue(new Float32Array(MODEL_OUTPUT_LENGTH));
}

export const NitroModules = {
  createHybridObject: () => nativeTflite,
  box: (hybridObject) => markAsHostValue({ unbox: () => hybridObject }),
};
