import type { FakeFileSystem } from "./fileSystem";
import { SAMPLE_JPEG_BYTES, SAMPLE_PDF_BYTES } from "./sampleFiles";
import type { MediaPickerAdapter, PickedFile } from "../../../apps/mobile/src/adapters/mediaPicker";

interface SourceFile {
  fileName: string;
  bytes: Uint8Array;
}

export interface FakeMediaPicker extends MediaPickerAdapter {
  setCameraPermission(isGranted: boolean): void;
  /** Queues the result of one pick of any kind; an empty list is a cancelled picker. */
  queueFiles(files: SourceFile[]): void;
  /** Sets the result of the next `getPendingPhotos` call. */
  setPendingPhotos(files: SourceFile[]): void;
}

const SAMPLE_PHOTO: SourceFile = { fileName: "photo.jpg", bytes: SAMPLE_JPEG_BYTES };
const SAMPLE_DOCUMENT: SourceFile = { fileName: "document.pdf", bytes: SAMPLE_PDF_BYTES };

export function createFakeMediaPicker(fileSystem: FakeFileSystem): FakeMediaPicker {
  const queuedResults: SourceFile[][] = [];
  let pendingPhotos: SourceFile[] = [];
  let isCameraGranted = true;

  function addTemporaryFiles(files: SourceFile[]): PickedFile[] {
    return files.map((file) => fileSystem.addTemporaryFile(file.fileName, file.bytes));
  }

  function dequeueFiles(defaultFile: SourceFile): PickedFile[] {
    return addTemporaryFiles(queuedResults.shift() ?? [defaultFile]);
  }

  return {
    takePhoto: async () => (isCameraGranted ? dequeueFiles(SAMPLE_PHOTO) : "permission_denied"),
    pickPhotos: async (maxCount) => dequeueFiles(SAMPLE_PHOTO).slice(0, maxCount),
    pickDocument: async () => dequeueFiles(SAMPLE_DOCUMENT),
    getPendingPhotos: async () => addTemporaryFiles(pendingPhotos.splice(0)),
    setCameraPermission(isGranted) {
      isCameraGranted = isGranted;
    },
    queueFiles(files) {
      queuedResults.push(files);
    },
    setPendingPhotos(files) {
      pendingPhotos = [...files];
    },
  };
}
