// The presets' own Babel, with one cache for iOS and Android, since it takes half of the tests' time.
exports.createTransformer = ({ babelJest, options }) => {
  const { createTransformer } = require(babelJest);
  const babel = createTransformer(options);
  const anyPlatform = createTransformer({
    ...options,
    caller: { ...options.caller, platform: '' },
  });
  return {
    ...babel,
    getCacheKey(source, path, context) {
      // Outside a production build, this is all that Expo's preset inlines for a platform.
      const keyed = source.includes('EXPO_OS') ? babel : anyPlatform;
      return keyed.getCacheKey(source, path, { ...context, configString: '' });
    },
  };
};
