import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'

test('docs/openapi.json matches the route schemas', () => {
  const scriptPath = fileURLToPath(new URL('../../../cli/generate-openapi.js', import.meta.url))
  const { status, stderr } = spawnSync(process.execPath, [scriptPath, '--check'], { encoding: 'utf8' })
  assert.equal(status, 0, stderr)
})
