import { createDevice, type Device, type Ports } from "../../mobile/lib/session/createDevice";
import type { Credentials } from "../../mobile/lib/session/credentials";
import { createManifestStorage } from "../../mobile/lib/store/manifestStorage";

import { Disk, forever } from "./disk";

/** The app's own store, sync and session code, on a disk and a clock that a test controls. */
export class Phone {
  disk = new Disk();
  credentials: Credentials | null = null;
  signOuts: string[] = [];
  clockOffset = 0;
  /** The delay that sync last asked for. No timer runs: tests call `syncNow`. */
  nextDelay: number | undefined;
  device!: Device;
  alive = false;
  private launches = 0;
  private ids = 0;

  constructor(
    readonly name: string,
    public fetch: Ports["fetch"],
    private readonly overrides: Partial<Ports> = {},
  ) {
    this.disk.onPowerCut = () => this.kill();
  }

  get store() {
    const store = this.device.store();
    if (!store) throw new Error(`${this.name} is ${this.session.status}.`);
    return store;
  }

  get session() {
    return this.device.session.getState();
  }

  get status() {
    return this.device.status.getState();
  }

  kill() {
    this.alive = false;
    this.launches++;
  }

  launch() {
    const launch = ++this.launches;
    const isAlive = () => launch === this.launches;
    this.alive = true;
    this.device = createDevice({
      baseUrl: "",
      fetch: (url, init) => (isAlive() ? this.fetch(url, init) : Promise.reject(new Error("Dead"))),
      keychain: {
        read: async () => this.credentials,
        write: async (credentials) => {
          if (!isAlive()) return forever();
          this.credentials = credentials;
        },
        readSignOuts: async () => this.signOuts,
        writeSignOuts: async (keys) => {
          if (!isAlive()) return forever();
          this.signOuts = keys;
        },
      },
      storageFor: (profileId) => createManifestStorage(this.disk.mount(isAlive), profileId),
      randomId: () => `${this.name}-${++this.ids}`,
      now: () => Date.now() + this.clockOffset,
      later: (delay) => {
        this.nextDelay = delay;
        return () => undefined;
      },
      ...this.overrides,
    });
    return this.device.restoreSession();
  }

  signIn(account: string) {
    return this.device.signIn({ provider: "local", idToken: account });
  }

  /** Also waits for a sign-out that the server's answer causes. */
  async sync() {
    await this.device.syncNow();
    await new Promise(setImmediate);
  }
}
