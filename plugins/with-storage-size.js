const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = 'AsyncStorage_db_size_in_MB';

// A ceiling, not a reservation. The arithmetic is in docs/storage.md.
const DATABASE_SIZE_MB = 512;

/** Raises AsyncStorage's 6 MB cap on Android, which a library at the limits would pass. */
function withStorageSize(config) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.key !== PROPERTY),
      { type: 'property', key: PROPERTY, value: String(DATABASE_SIZE_MB) },
    ];
    return gradle;
  });
}

module.exports = withStorageSize;
module.exports.DATABASE_SIZE_MB = DATABASE_SIZE_MB;
