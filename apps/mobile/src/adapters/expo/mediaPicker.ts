import { format } from "date-fns";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { MediaPickerAdapter, PickedFile } from "../mediaPicker";

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** Returns the URI of a JPEG copy whose longer edge is at most `MAX_EDGE_PIXELS`. */
async function resizePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return jpeg.uri;
}

/** Converts sequentially, so that only one full-size bitmap is in memory. */
async function convertPhotos(result: ImagePicker.ImagePickerResult): Promise<PickedFile[]> {
  const timestamp = format(new Date(), "yyyyMMdd_HHmmss");
  const photos: PickedFile[] = [];
  for (const asset of result.assets ?? []) {
    photos.push({ uri: await resizePhoto(asset), fileName: `IMG_${timestamp}_${photos.length + 1}.jpg` });
  }
  return photos;
}

export const mediaPicker: MediaPickerAdapter = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      return "permission_denied";
    }
    return convertPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: "images" }));
  },
  async pickPhotos(maxCount) {
    // The system photo picker needs no media permission.
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return convertPhotos(result);
  },
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    return (assets ?? []).map((asset) => ({ uri: asset.uri, fileName: asset.name }));
  },
  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result === null) {
      return [];
    }
    if ("code" in result) {
      throw new Error(`image picker failed with code=${result.code}: ${result.message}`);
    }
    return convertPhotos(result);
  },
};
