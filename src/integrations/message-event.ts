// React Native has no global MessageEvent, and the reconnecting socket makes one for every frame.
class PlainMessageEvent extends Event {
  readonly data: unknown;

  constructor(type: string, init: { data?: unknown } = {}) {
    super(type);
    this.data = init.data;
  }
}

if (typeof MessageEvent === 'undefined') Object.assign(globalThis, { MessageEvent: PlainMessageEvent });
