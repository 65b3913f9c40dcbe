// Seeded random values. Every invented value derives from a text key, so a key gives the same data in every process.

import { crc32 } from 'node:zlib'

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64'
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus'

// The generator's first outputs correlate with its seed.
const DISCARDED_OUTPUT_COUNT = 8

export function hashText (text) {
  return crc32(text)
}

export function createRandom (key) {
  const generator = xoroshiro128plus(hashText(key))
  for (let index = 0; index < DISCARDED_OUTPUT_COUNT; index++) generator.next()

  const getFloat = (min = 0, max = 1) => min + uniformFloat64(generator) * (max - min)
  const getInteger = (min, max) => Math.floor(getFloat(min, max + 1))

  function shuffleItems (items) {
    return items
      .map(item => ({ item, rank: getFloat() }))
      .sort((left, right) => left.rank - right.rank)
      .map(({ item }) => item)
  }

  function getLogNormal ({ median, sigma }) {
    return median * Math.exp(sigma * Math.sqrt(-2 * Math.log(1 - getFloat())) * Math.cos(2 * Math.PI * getFloat()))
  }

  return {
    getFloat,
    getInteger,
    getLogNormal,
    getBoolean: probability => getFloat() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
    shuffleItems
  }
}
