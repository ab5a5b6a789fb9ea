export * from './CameraPermission';
export * from './DateTimePicker';
export * from './Haptics';
export * from './PoseSource';
export * from './Services';
export * from './SoundPlayer';
export * from './SplashScreen';
export * from './WakeLock';
