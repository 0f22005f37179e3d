import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createBrowserServices } from '../fakes/browserServices';
import { clearDatabases, waitForStoreWrites } from '../fakes/databases';
import { createConditionStore, setConditions } from './conditions';
import { applyDisplayConditions, simulateFontScale } from './display';
import { simulateTouchScreen } from './touchScreen';

async function startApp() {
  const conditionStore = createConditionStore();
  applyDisplayConditions(conditionStore.getState());
  simulateFontScale(conditionStore.getState().fontScale);
  conditionStore.subscribe(applyDisplayConditions);
  simulateTouchScreen();

  const [services] = await Promise.all([
    createBrowserServices(conditionStore),
    ...[...document.fonts].map(fontFace => fontFace.load()),
  ]);

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { services },
  });

  // The frame page and e2e/support/ drive the preview through this object.
  window.preview = {
    services,
    conditionStore,
    setConditions: changes => setConditions(conditionStore, changes),
    waitForStoreWrites,
    clearDatabases,
  };
  window.parent.postMessage('previewReady', location.origin);
}

startApp();
