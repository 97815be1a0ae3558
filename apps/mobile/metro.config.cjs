const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release bundle inlines the server address, and Metro's cache would otherwise keep an old one.
if (process.env.NODE_ENV === 'production') {
  config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;
}

module.exports = config;
