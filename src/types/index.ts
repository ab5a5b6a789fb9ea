export * from './camera';
export * from './counting';
export * from './exercise';
export * from './geometry';
export * from './navigation';
export * from './pose';
export * from './session';
export * from './settings';
