/** One colour per sun altitude. The night theme draws no sky. White text has a contrast of 4.5. */
export const SUN_ALTITUDES_DEG = [-14, -6, 1, 10, 35];
export const CLEAR_TOP = ["#050D1F", "#0C1F47", "#0B3C5D", "#0A4C7C", "#0A559A"];
export const CLEAR_BOTTOM = ["#122A4D", "#433F73", "#2A6488", "#1572A3", "#1478B0"];
export const OVERCAST_TOP = ["#0A121B", "#121D2A", "#1E2F3F", "#2C4254", "#34506A"];
export const OVERCAST_BOTTOM = ["#1F2C3B", "#303E50", "#42536A", "#526A7D", "#577286"];
export const GLOW_COLORS = ["#8FA8D8", "#F2877A", "#FFB86B", "#FFDFA3", "#CDEEFF"];
