// LiteRT.js calls importScripts, which needs a classic worker, which allows no static import.
const requestHandler = import('./handlePoseRequest');

self.onmessage = async ({ data }) => {
  const { handlePoseRequest } = await requestHandler;
  self.postMessage(await handlePoseRequest(data));
};
