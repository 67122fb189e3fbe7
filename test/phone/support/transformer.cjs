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
const swcFlow = createSwcTransformer({
  syntax: 'flow',
  jsx: true,
  all: true,
  enums: true,
  components: true,
  patternMatching: true,
});

const flowPackages = /node_modules\/(@?react-native|react-native-blob-util)\//;

/** Files that depend on Babel's output: `var` for `const` and `let`, or exports that `jest.spyOn` can replace. */
const babelFiles =
  /Network\/fetch\.js|react-native-get-random-values|AppRegistryImpl\.js/;

function selectTransformer(source, filePath) {
  const hasWorklets = source.includes("from 'react-native-reanimated'");
  if (hasWorklets || babelFiles.test(filePath)) {
    return babel;
  }
  if (!filePath.endsWith('.js')) {
    return swcTypeScript;
  }
  return flowPackages.test(filePath) ? swcFlow : swcJavaScript;
}

module.exports = {
  process: (...args) => selectTransformer(...args).process(...args),
  getCacheKey: (...args) => selectTransformer(...args).getCacheKey(...args),
};
