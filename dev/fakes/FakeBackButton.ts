import type { BackButton } from '../../src/platform/backButton/backButton';
import type { Unsubscribe } from '../../src/types/store';

export class FakeBackButton implements BackButton {
  /** Oldest first. */
  private readonly handlers = new Set<() => void>();

  pressBack(): void {
    [...this.handlers].at(-1)?.();
  }

  addPressHandler(onPress: () => void): Unsubscribe {
    this.handlers.add(onPress);
    return () => this.handlers.delete(onPress);
  }
}
