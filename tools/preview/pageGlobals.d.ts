import type { FakePoseSource } from '../../dev/FakePoseSource';

declare global {
  interface Window {
    /** Defined by dev/preview/app.tsx, for code that runs in the page. */
    services: { poseSource: FakePoseSource };
  }
}
