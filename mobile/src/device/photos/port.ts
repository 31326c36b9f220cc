export type PhotoOrigin = 'camera' | 'library';

/** A JPEG, already made small enough to send. */
export interface PickedPhoto {
  uri: string;
  bytes: ArrayBuffer;
}

/** JPEGs by name, somewhere that the system doesn't clear to make room. */
export interface PhotoFiles {
  names(): Promise<string[]>;
  read(name: string): Promise<ArrayBuffer | undefined>;
  /** An address that an image can be shown from. */
  uriOf(name: string): Promise<string | undefined>;
  write(name: string, bytes: ArrayBuffer): Promise<void>;
  remove(names: readonly string[]): Promise<void>;
}

export interface Photos {
  hasCamera: boolean;
  /** Null if the person backs out. Throws a `Refusal` that says why, if there can be no photo. */
  pick(from: PhotoOrigin): Promise<PickedPhoto | null>;
  files: PhotoFiles;
}
