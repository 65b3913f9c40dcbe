import assert from 'node:assert/strict'
import { test } from 'node:test'

import { includesCatalogueNumber } from '@sleevecase/common/catalogue-numbers.js'

test('includesCatalogueNumber ignores case and separators, and never matches an absent number', () => {
  const labels = ['SHVL 804, 1E 064', 'none', '[None]', ''].map(catno => ({ catno }))
  const isIncluded = catalogueNumber => includesCatalogueNumber({ labels, catalogueNumber })
  assert.deepEqual(['shvl-804', '1e064', 'shvl', 'None', '-'].filter(isIncluded), ['shvl-804', '1e064'])
})
