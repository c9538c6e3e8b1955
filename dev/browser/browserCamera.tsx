import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import { drawSamplePhoto } from "@/dev/browser/samplePhoto";
import type { Photo, ViewfinderProps } from "@/services/camera";
import { FakeCamera } from "@/test/fakes/FakeCamera";

/** The viewfinder and the gallery both show a drawing. */
export function createBrowserCamera(): FakeCamera {
  const photo: Photo = { uri: drawSamplePhoto(), time: null };
  const camera = new FakeCamera();
  const { Viewfinder } = camera;
  camera.photoToPick = photo;
  camera.takePhoto = async () => photo;
  camera.readScaledPhoto = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());
  camera.Viewfinder = function BrowserViewfinder(props: ViewfinderProps) {
    return (
      <>
        <Image source={photo.uri} style={StyleSheet.absoluteFill} />
        <Viewfinder {...props} />
      </>
    );
  };
  return camera;
}
