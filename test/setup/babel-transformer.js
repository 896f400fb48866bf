const { createHash } = require('node:crypto')
const path = require('node:path')
const babelJest = require('babel-jest')

const babelConfig = require('../../babel.config')

/** babel-jest with a cache key that holds no absolute path, so checkouts on one machine share transformed files. */
exports.createTransformer = (options) => ({
  ...babelJest.createTransformer(options),
  getCacheKey: (source, filePath, { config, instrument }) =>
    createHash('sha1')
      .update(JSON.stringify([options, babelConfig, instrument, path.relative(config.rootDir, filePath)]))
      .update(source)
      .digest('hex')
})
