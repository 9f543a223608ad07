/** The local stack signs media URLs for 127.0.0.1. Returns `device`, which requests them at `host`. */
export function withMediaHost(device, host) {
  const { audioFiles, openPlayer } = device;
  const replaceHost = (url) => url.replace(/^http:\/\/127\.0\.0\.1:/, `http://${host}:`);
  return {
    ...device,
    audioFiles: {
      ...audioFiles,
      upload: (fileName, url, onProgress) =>
        audioFiles.upload(fileName, replaceHost(url), onProgress),
    },
    openPlayer: (uri, onStatus) => openPlayer(replaceHost(uri), onStatus),
  };
}
