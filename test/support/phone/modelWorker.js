// Runs the real pose model for syncModel.ts.
const { parentPort, workerData } = require('node:worker_threads');

require('tsx/cjs');
const { loadNodeModel } = require('../../../dev/counting/nodeModel');

const { output, doneFlag } = workerData;

loadNodeModel().then((model) => {
  parentPort.on('message', async (input) => {
    output.set(await model.run(input));
    Atomics.store(doneFlag, 0, 1);
    Atomics.notify(doneFlag, 0);
  });
  parentPort.postMessage('ready');
});
