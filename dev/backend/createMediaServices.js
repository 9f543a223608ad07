import { createModelClient } from '../../functions/src/adapters/modelClient.js';
import { getModelOptions } from '../../functions/src/adapters/modelSettings.js';
import { createS3Storage } from '../../functions/src/adapters/s3Storage.js';

/** The production adapters on the stand-ins. A model setting in the environment replaces its default. */
export function createMediaServices(ports) {
  const modelServerUrl = `http://127.0.0.1:${ports.models}`;
  const modelSettings = {
    TRANSCRIPTION_URL: `${modelServerUrl}/transcription`,
    EMBEDDING_URL: `${modelServerUrl}/embedding`,
    EMBEDDING_MODEL: process.env.EMBEDDING_URL ? '' : 'universal-sentence-encoder',
    CHAT_URL: `${modelServerUrl}/chat`,
    ...process.env,
  };
  return {
    modelClient: createModelClient(getModelOptions(modelSettings)),
    objectStorage: createS3Storage({
      bucketUrl: `http://127.0.0.1:${ports.media}`,
      region: 'local',
      accessKeyId: 'local',
      secretAccessKey: 'local',
    }),
  };
}
