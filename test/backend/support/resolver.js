/** Loads the build of Firebase Auth that a phone gets, which has its storage adapter. */
module.exports = (request, options) =>
  options.defaultResolver(
    request,
    request === '@firebase/auth' ? { ...options, conditions: ['react-native'] } : options,
  );
