export interface ModelTensor<Data = Float32Array> {
  data: Data;
  dims: readonly number[];
}

/** A loaded model with one input and float32 outputs. */
export interface OnnxSession {
  /** Returns the model's outputs by name. */
  run(
    input: ModelTensor<Float32Array | Uint8Array>,
  ): Promise<Record<string, ModelTensor>>;
}

/** Loads a model that runs on one thread: the task queue provides the parallelism. */
export async function loadOnnxSession(modelPath: string): Promise<OnnxSession> {
  // onnxruntime sends telemetry unless this is set before its native library loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(modelPath, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
  });
  return {
    async run({ data, dims }) {
      const tensor =
        data instanceof Float32Array
          ? new Tensor('float32', data, dims)
          : new Tensor('uint8', data, dims);
      const outputs = await session.run({ [session.inputNames[0]]: tensor });
      return outputs as Record<string, ModelTensor>;
    },
  };
}
