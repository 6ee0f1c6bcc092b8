import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { showToast } from "./toast";
import { useAccount } from "./useAccount";
import { useAsyncAction } from "./useCommand";
import { useErrorMessage } from "./useErrorMessage";
import type { StoredFile } from "../adapters/files";
import type { PickedFile } from "../adapters/mediaPicker";
import { storePickedFile } from "../services/attachments";
import { createContext } from "../services/context";
import { deleteDraft, findDraft, saveDraft, type DraftLocation } from "../services/drafts";

export type FileSource = "camera" | "gallery" | "pdf";

interface FilePicker {
  pickFiles: (source: FileSource) => Promise<unknown>;
  /** True from the tap until the picked files are resized and stored. */
  isPicking: boolean;
  isCameraDenied: boolean;
}

/** Picks up to `maxCount` files and stores the valid ones. It recovers photos after Android destroys the activity. */
export function useFilePicker(maxCount: number, onStored: (files: StoredFile[]) => unknown): FilePicker {
  const account = useAccount();
  const { mediaPicker } = account.adapters;
  const getErrorMessage = useErrorMessage();
  const location: DraftLocation = { route: useRoute(), purpose: "picker" };
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function storeFiles(pickedFiles: PickedFile[]): Promise<void> {
    const storedFiles: StoredFile[] = [];
    for (const pickedFile of pickedFiles) {
      try {
        storedFiles.push(await storePickedFile(createContext(account), pickedFile));
      } catch (error) {
        showToast("error", getErrorMessage(error), pickedFile.fileName);
      }
    }
    if (storedFiles.length > 0) {
      await onStored(storedFiles);
    }
  }

  async function openPicker(source: FileSource): Promise<PickedFile[]> {
    if (source !== "camera") {
      return source === "gallery" ? mediaPicker.pickPhotos(maxCount) : mediaPicker.pickDocument(["application/pdf"]);
    }
    const result = await mediaPicker.takePhoto();
    setIsCameraDenied(result === "permission_denied");
    return result === "permission_denied" ? [] : result;
  }

  const pickAction = useAsyncAction(async (source: FileSource) => {
    await saveDraft(createContext(account), location, {});
    try {
      await storeFiles(await openPicker(source));
    } finally {
      await deleteDraft(createContext(account), location);
    }
  });

  const recoverPhotos = useEffectEvent(async () => {
    if (await findDraft(createContext(account), location)) {
      await deleteDraft(createContext(account), location);
      await storeFiles(await mediaPicker.getPendingPhotos());
    }
  });
  useEffect(() => void recoverPhotos(), []);

  return { pickFiles: pickAction.run, isPicking: pickAction.isRunning, isCameraDenied };
}
