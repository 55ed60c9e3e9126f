import type { KeyValues } from "../../mobile/lib/store/manifestStorage";

export const forever = () => new Promise<never>(() => undefined);

export interface DiskFault {
  /** How many keys are still written or removed before it strikes. */
  after: number;
  kind: "error" | "power-cut";
}

/** AsyncStorage at its weakest: keys land one at a time, and Android's size limit applies. */
export class Disk {
  values = new Map<string, string>();
  fault: DiskFault | undefined;
  onPowerCut = () => {};
  bytesWritten = 0;

  get text() {
    return [...this.values.values()].join("\n");
  }

  /** A process that has been killed neither writes nor hears back. */
  mount(isAlive: () => boolean = () => true): KeyValues {
    const each = async <T>(items: T[], apply: (item: T) => void) => {
      for (const item of items) {
        if (!isAlive()) return forever();
        if (this.fault && this.fault.after-- === 0) {
          const { kind } = this.fault;
          this.fault = undefined;
          if (kind === "error") throw new Error("The disk is full.");
          this.onPowerCut();
          return forever();
        }
        apply(item);
      }
    };
    return {
      getAllKeys: async () => [...this.values.keys()],
      multiGet: async (keys) => keys.map((key) => [key, this.values.get(key) ?? null] as const),
      multiRemove: (keys) => each(keys, (key) => this.values.delete(key)),
      multiSet: (pairs) =>
        each(pairs, ([key, text]) => {
          const bytes = Buffer.from(text);
          if (bytes.length > 2_000_000) throw new Error("Row too big.");
          this.bytesWritten += bytes.length;
          this.values.set(key, bytes.toString());
        }),
    };
  }
}
