export * from './cameraActions';
export * from './januarySession';
export * from './renderApp';
export * from './sessionFactory';
export * from './userActions';
