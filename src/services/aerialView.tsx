import Constants from "expo-constants";
import type { ComponentType } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker } from "react-native-maps";

interface ImageryProps {
  lat: number;
  lon: number;
}

export interface AerialViewService {
  /** Fills its parent with aerial imagery around one marker. Null when the build has none. */
  Imagery: ComponentType<ImageryProps> | null;
}

const SPAN_DEG = 0.006;

function PlatformImagery({ lat: latitude, lon: longitude }: ImageryProps) {
  return (
    <MapView
      mapType="satellite"
      initialRegion={{ latitude, longitude, latitudeDelta: SPAN_DEG, longitudeDelta: SPAN_DEG }}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={{ latitude, longitude }} />
    </MapView>
  );
}

// On Android, MapView crashes without a Google Maps key.
const isAvailable = Platform.OS === "ios" || !!Constants.expoConfig?.extra?.hasGoogleMapsKey;

export const deviceAerialView: AerialViewService = {
  Imagery: isAvailable ? PlatformImagery : null,
};
