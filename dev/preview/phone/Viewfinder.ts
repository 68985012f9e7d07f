import { createStore } from 'zustand/vanilla';
import type { Vehicle } from '../../simulator/Vehicle';
import { fetchApiBytes, type PreviewConfig } from '../previewApi';

/** What the camera sees: the server's frame for the vehicle's odometer. */
export class Viewfinder {
  /** `jpeg` is the latest loaded frame. */
  readonly store = createStore<{ jpeg: Uint8Array | null }>(() => ({
    jpeg: null,
  }));

  private readonly vehicle: Vehicle;
  private readonly frames: PreviewConfig['frames'];
  private readonly jpegByIndex = new Map<number, Uint8Array>();

  constructor(vehicle: Vehicle, frames: PreviewConfig['frames']) {
    this.vehicle = vehicle;
    this.frames = frames;
  }

  async loadCurrentFrame(): Promise<Uint8Array> {
    const { spacingM, count } = this.frames;
    const index =
      Math.floor(this.vehicle.estimateOdometerM() / spacingM) % count;
    const jpeg =
      this.jpegByIndex.get(index) ??
      (await fetchApiBytes(`frame?index=${index}`));
    this.jpegByIndex.set(index, jpeg);
    this.store.setState({ jpeg });
    return jpeg;
  }

  /** Does not wait for a newer frame, because a fast-forwarded drive would read that as camera latency. */
  captureFrame = (): Uint8Array | Promise<Uint8Array> =>
    this.store.getState().jpeg ?? this.loadCurrentFrame();
}
