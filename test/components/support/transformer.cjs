// babel-jest, which transforms each file once for all the projects that run in this process.

const babelJest = require('babel-jest')

// Outside production builds, this variable is all that babel-preset-expo replaces differently for iOS and Android.
const PLATFORM_VARIABLE_NAME = 'EXPO_OS'

const entriesByPath = new Map()

exports.createTransformer = babelOptions => {
  const transformer = babelJest.createTransformer(babelOptions)

  function transformSource (source, path, options) {
    const isReusable = entriesByPath.get(path)?.source === source && !source.includes(PLATFORM_VARIABLE_NAME)
    if (!isReusable) entriesByPath.set(path, { source, result: transformer.process(source, path, options) })
    return entriesByPath.get(path).result
  }

  return { getCacheKey: transformer.getCacheKey, process: transformSource }
}
