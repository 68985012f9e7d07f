import type { ImagePipeline } from './analysis/image/imagePipeline';
import { defineResource, type Resource } from './resource';
import type { SpeechEngine } from './transcription/speechEngine';

export interface ModelResources {
  imagePipeline: Resource<ImagePipeline>;
  speechEngine: Resource<SpeechEngine>;
}

/** The imports are dynamic, so that only a function that runs a model loads its libraries. */
export function defineModelResources(modelDirectory: string): ModelResources {
  return {
    imagePipeline: defineResource(async () => {
      const { loadImagePipeline } =
        await import('./analysis/image/imagePipeline');
      return loadImagePipeline(modelDirectory);
    }),
    speechEngine: defineResource(async () => {
      const { loadSoundSwallowerEngine } =
        await import('./transcription/soundSwallowerEngine');
      return loadSoundSwallowerEngine(modelDirectory);
    }),
  };
}
