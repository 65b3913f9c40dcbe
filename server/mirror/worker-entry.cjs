// The file that piscina loads. It would `require` an ES module, and Node 20 aborts the whole process when a thread is
// terminated during such a call, as happens when an import ends while a thread is still starting.

module.exports = import('./parse-worker.js').then(({ convertBatch }) => convertBatch)
