import { isValid, parse } from "date-fns";
import { Camera, CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { type ComponentType, type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import { getPermissionState, type PermissionState } from "@/services/permissions";

export interface Photo {
  /** A JPEG file without metadata. */
  uri: string;
  /** When a gallery photo was taken, in milliseconds since the Unix epoch, if its file says so. */
  time: number | null;
}

export interface ViewfinderHandle {
  takePhoto(): Promise<Photo>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  /** `takePhoto` can be called from then on. */
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  requestPermission(): Promise<PermissionState>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Opens the gallery, which needs no permission. Resolves to null when the user cancels. */
  pickPhoto(): Promise<Photo | null>;
  /** Resolves to the JPEG bytes of the photo at `uri`, scaled down to `maxEdgePx`. */
  readScaledPhoto(uri: string, maxEdgePx: number): Promise<Uint8Array>;
}

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

/** Writes only the pixels to a new file, which removes the position and all other metadata. */
async function encodePhoto(uri: string, maxEdgePx = MAX_EDGE_PX): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > maxEdgePx) {
    context.resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error("takePhoto() was called while CameraView is unmounted.");
      return { uri: await encodePhoto(picture.uri), time: null };
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const deviceCamera: CameraService = {
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(getPermissionState),
  Viewfinder,
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", exif: true });
    if (!assets) return null;
    const [{ uri, exif }] = assets;
    // EXIF has the wall-clock time, which is read in the phone's time zone.
    const date = parse(String(exif?.DateTimeOriginal), "yyyy:MM:dd HH:mm:ss", 0);
    return { uri: await encodePhoto(uri), time: isValid(date) ? date.getTime() : null };
  },
  async readScaledPhoto(uri, maxEdgePx) {
    const file = new File(await encodePhoto(uri, maxEdgePx));
    const content = await file.bytes();
    file.delete();
    return content;
  },
};
