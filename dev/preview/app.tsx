import { AppRegistry } from 'react-native';

import { App } from '../../src/App';
import { parsePreviewOptions } from './previewOptions';
import { createPreviewServices } from './previewServices';

const options = parsePreviewOptions(new URLSearchParams(window.location.search));
const videoFile = window.parent.document.querySelector<HTMLInputElement>('#video-file')?.files?.[0];
const services = createPreviewServices(options, videoFile);

// Lets browser tests and the developer console control the stand-ins.
Object.assign(window, { services });

performance.mark('launchStart');
AppRegistry.registerComponent('Fullrep', () => App);
AppRegistry.runApplication('Fullrep', {
  initialProps: { services },
  rootTag: document.getElementById('root'),
});
