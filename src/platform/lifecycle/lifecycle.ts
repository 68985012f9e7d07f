export interface LifecycleState {
  isForeground: boolean;
}
