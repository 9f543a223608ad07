const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's total size on Android from its default of 6 MB. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY);
    gradleConfig.modResults = [
      ...otherProperties,
      { type: 'property', key: PROPERTY_KEY, value: '1024' },
    ];
    return gradleConfig;
  });
};
