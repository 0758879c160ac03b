import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { MODEL_INPUT_SIZE } from '@/vision/cropRegion';

import { loadNodeModel, MODEL_PATH } from '../nodeModel';

test('the bundled model has the checksum that its README states', () => {
  const checksum = createHash('sha256').update(readFileSync(MODEL_PATH)).digest('hex');

  expect(checksum).toBe('101ccaf8ba9b07490a74d5a722363d641857b9e00f8361d344833e3279fe48e0');
});

test('the model returns three values for each of 17 keypoints', async () => {
  const model = await loadNodeModel();

  expect(await model.run(new Uint8Array(MODEL_INPUT_SIZE ** 2 * 3))).toHaveLength(51);
});
