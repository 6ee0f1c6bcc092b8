/** A file in a temporary location; the caller copies it before it relies on it. */
export interface PickedFile {
  uri: string;
  fileName: string;
}

/** Photos come back as resized JPEG files. A cancelled picker returns an empty list. */
export interface MediaPickerAdapter {
  /** Asks for the camera permission when it is first needed. */
  takePhoto(): Promise<PickedFile[] | "permission_denied">;
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  pickDocument(mimeTypes: string[]): Promise<PickedFile[]>;
  /** Returns the photos of a picker that was open when Android destroyed the activity. */
  getPendingPhotos(): Promise<PickedFile[]>;
}
