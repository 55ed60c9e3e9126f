export type PhotoSource = "library" | "camera";
export type Jpeg = Uint8Array<ArrayBuffer>;

/** Gives a JPEG within the size limit, without its location or any other metadata. */
export type PickPhoto = (source: PhotoSource) => Promise<Jpeg | "denied" | "cancelled">;

export interface PhotoAddress {
  uri: string;
  release(): void;
}

/** One profile's photos on this device, by relative name. */
export interface PhotoFiles {
  list(): Promise<string[]>;
  read(name: string): Promise<Jpeg | null>;
  /** Where an image view can load it from. */
  locate(name: string): Promise<PhotoAddress | null>;
  write(name: string, jpeg: Jpeg): Promise<void>;
  remove(name: string): Promise<void>;
}
