const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

// Babel alone needs minutes per platform with an empty cache, so it gets only what SWC cannot handle.

const babel = babelJest.createTransformer({
  configFile: require.resolve('@turnout/mobile/babel.config.cjs'),
});

const createSwcTransformer = parser =>
  swcJest.createTransformer({
    jsc: {
      parser,
      target: 'es2022',
      transform: {
        react: { runtime: 'automatic' },
        useDefineForClassFields: false,
      },
    },
  });

const swcTypeScript = createSwcTransformer({ syntax: 'typescript' });
const swcJavaScript = createSwcTransformer({ syntax: 'ecmascript', jsx: true });

/** These use Flow, or syntax that only Babel rewrites. */
const babelPackages =
  /node_modules\/(@?react-native|react-native-(blob-util|get-random-values))\//;

function selectTransformer(source, filePath) {
  const hasWorklets = source.includes("from 'react-native-reanimated'");
  if (hasWorklets || babelPackages.test(filePath)) {
    return babel;
  }
  return filePath.endsWith('.js') ? swcJavaScript : swcTypeScript;
}

module.exports = {
  process: (...args) => selectTransformer(...args).process(...args),
  getCacheKey: (...args) => selectTransformer(...args).getCacheKey(...args),
};
