import type { DeviceCall, FakeDevice } from './fakeDevice';

export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** One run of the app. After `kill`, its calls never settle and never change the device. */
export class FakeProcess {
  isKilled = false;
  readonly killed: Promise<void>;
  private resolveKilled: () => void = () => undefined;

  constructor(readonly device: FakeDevice) {
    this.killed = new Promise((resolve) => {
      this.resolveKilled = resolve;
    });
  }

  kill(): void {
    this.isKilled = true;
    this.resolveKilled();
  }

  async runOperation<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    return this.isKilled ? createPendingPromise() : operation();
  }

  /** Like `runOperation`, preceded by the device's `beforeCall` hook. */
  async runCall<Result>(
    method: DeviceCall['method'],
    target: string,
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    await this.runOperation(() => this.device.beforeCall({ method, target }));
    return this.runOperation(operation);
  }
}
