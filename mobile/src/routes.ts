/** Every file under app/, gathered by the bundler for expo-router. */
export const routes = require.context('./app');
