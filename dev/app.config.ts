import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

// The app's own config, with its paths made to lead one folder up.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../')) as ExpoConfig;

// Route types are generated once, at the repository's root.
export default { ...config, experiments: { ...config.experiments, typedRoutes: false } };
