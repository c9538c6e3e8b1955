import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";

export interface AlarmService {
  /** Sounds and vibrates, also in silent mode and the background. A loop runs until `stop`. */
  start(options: { isLooping: boolean }): Promise<void>;
  stop(): void;
}

const VIBRATION_PATTERN_MS = [0, 800, 400];

let player: AudioPlayer | undefined;
let isStarted = false;

export const deviceAlarm: AlarmService = {
  async start({ isLooping }) {
    isStarted = true;
    Vibration.vibrate(VIBRATION_PATTERN_MS, isLooping);
    // iOS activates an audio session from the background only if it can mix with others.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "duckOthers",
    });
    player ??= createAudioPlayer(require("@/assets/drift_alarm.wav"));
    player.loop = isLooping;
    await player.seekTo(0);
    if (isStarted) player.play();
  },
  stop() {
    isStarted = false;
    Vibration.cancel();
    player?.pause();
  },
};
