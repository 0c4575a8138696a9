import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativePlatform } from './src/platform/native';
import { registerBackgroundTasks } from './src/services';

const platform = createNativePlatform();
registerBackgroundTasks(platform);

function NativeApp() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
