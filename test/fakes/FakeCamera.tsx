import { useEffect, useImperativeHandle } from "react";

import type { CameraService, Photo, ViewfinderProps } from "@/services/camera";
import { FakePermission } from "@/test/fakes/FakePermission";

function FakeViewfinder({ ref, onReady, camera }: ViewfinderProps & { camera: FakeCamera }) {
  useImperativeHandle(ref, () => ({ takePhoto: () => camera.takePhoto() }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

export class FakeCamera implements CameraService {
  permission = new FakePermission();
  photoToPick: Photo | null = null;

  Viewfinder = (props: ViewfinderProps) => <FakeViewfinder {...props} camera={this} />;

  async requestPermission() {
    return this.permission.request();
  }

  async takePhoto(): Promise<Photo> {
    return { uri: "file:///cache/photo.jpg", time: null };
  }

  async pickPhoto() {
    return this.photoToPick;
  }

  /** The content has `maxEdgePx` bytes. */
  async readScaledPhoto(_uri: string, maxEdgePx: number): Promise<Uint8Array> {
    return new Uint8Array(maxEdgePx);
  }
}
