const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android gives AsyncStorage 6 MB, which a few years of a household outgrow. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [...gradle.modResults.filter(({ key }) => key !== KEY), { type: 'property', key: KEY, value: '1024' }],
  }));
