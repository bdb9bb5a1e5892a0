import { Dimensions } from 'react-native';
import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { storeDemoSamples } from './demo/demoSamples';
import { setFault } from './faults';
import { Panel } from './Panel';
import {
  browserStorage,
  createBrowserServices,
} from './services/createBrowserServices';

const getElement = (id: string): HTMLElement => {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id ${id}`);
  }
  return element;
};

const frame = getElement('app');
const services = await createBrowserServices();

// The app's window is the frame, not the browser's window.
const fontScale = Number(
  new URLSearchParams(location.search).get('fontScale') ?? 1,
);
const measureFrame = () => ({
  width: frame.clientWidth,
  height: frame.clientHeight,
  scale: devicePixelRatio,
  fontScale,
});
let frameSize = measureFrame();
addEventListener('resize', () => {
  frameSize = measureFrame();
});
Dimensions.get = () => frameSize;

// Browser tests and benchmarks arrange their data through this.
Object.assign(window, {
  preview: { services, browserStorage, setFault, storeDemoSamples },
});

createRoot(frame).render(<App services={services} />);
createRoot(getElement('panel')).render(<Panel services={services} />);
