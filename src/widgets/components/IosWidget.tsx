import {
  AccessoryWidgetBackground,
  Chart,
  HStack,
  Image,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  opacity,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";

import type { EntryCurve, EntryPoint, TimelineEntry } from "@/widgets/timelineEntry";
import { getWidgetColors, type WidgetColors } from "@/widgets/widgetColors";

/** The props are empty for the placeholder that iOS draws before the first timeline. */
interface IosWidgetProps {
  entry?: TimelineEntry;
  schemes?: Record<"light" | "dark", WidgetColors>;
}

export function createIosWidgetProps(entry: TimelineEntry): IosWidgetProps {
  const schemes = {
    light: getWidgetColors("light", entry.tone),
    dark: getWidgetColors("dark", entry.tone),
  };
  // JSON drops undefined fields, which a property list cannot hold.
  return JSON.parse(JSON.stringify({ entry, schemes }));
}

/**
 * Babel replaces this function with its source, which the widget extension evaluates. It can use
 * its arguments and the exports of @expo/ui, and nothing else from this module or the app.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  "widget";
  const CLEAR = "#00000000";
  if (!props.entry || !props.schemes) {
    return <Text modifiers={[containerBackground(CLEAR, "widget")]}>Leemark</Text>;
  }

  const entry = props.entry;
  const colors = props.schemes[environment.colorScheme === "dark" ? "dark" : "light"];
  const family = environment.widgetFamily;
  const isMedium = family === "systemMedium";
  const isFullColor = environment.widgetRenderingMode === "fullColor";
  const nextTide = entry.tides[0];
  const nextTideText = nextTide && nextTide.label + " " + nextTide.time;
  const symbol = (
    {
      success: "checkmark.circle.fill",
      warning: "minus.circle.fill",
      danger: "xmark.circle.fill",
      neutral: "questionmark.circle.fill",
    } as const
  )[entry.tone];

  function createRootModifiers(background: Parameters<typeof containerBackground>[0]) {
    return [
      containerBackground(background, "widget"),
      widgetURL(entry.url),
      accessibilityElement("ignore"),
      accessibilityLabel(entry.accessibilityLabel),
    ];
  }

  function renderText(
    text: string,
    size: number,
    isBold: boolean,
    color: string,
    maxLines?: number,
  ) {
    const modifiers = [
      font({ size, weight: isBold ? "bold" : "medium" }),
      monospacedDigit(),
      foregroundStyle(color),
      lineLimit(maxLines || 1),
      minimumScaleFactor(0.7),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderNote(size: number, fallback: string | undefined) {
    const text = entry.caveat || fallback;
    return text && renderText(text, size, false, entry.caveat ? colors.caveat : colors.textMuted);
  }

  function renderReading(label: string, value: string) {
    return (
      <HStack key={label} spacing={6} alignment="firstTextBaseline">
        {renderText(label, 12, false, colors.textMuted)}
        {renderText(value, 15, true, colors.text)}
      </HStack>
    );
  }

  // A chart scales to its own data. Every layer spans 0 to 100 on both axes, so that they align.
  function renderCurve(curve: EntryCurve) {
    function renderArea(points: EntryPoint[], color: string, alpha: number) {
      return (
        <Chart
          type="area"
          data={points.map((point) => ({ x: point[0], y: point[1] }))}
          referenceLines={[{ x: 0, y: 100, color: CLEAR }]}
          areaStyle={{ color }}
          showGrid={false}
          animate={false}
          modifiers={[opacity(alpha)]}
        />
      );
    }
    const window = curve.windowPoints;
    const current = curve.currentPoint;
    const before: EntryPoint[] =
      window.length > 0
        ? [
            [0, 0],
            [window[0][0], 0],
          ]
        : [];
    const after: EntryPoint[] =
      window.length > 0
        ? [
            [window[window.length - 1][0], 0],
            [100, 0],
          ]
        : [];
    return (
      <ZStack modifiers={[frame({ minHeight: 16, maxHeight: 56 })]}>
        {renderArea(curve.points, colors.water, isFullColor ? 1 : 0.3)}
        {window.length > 0 && renderArea(before.concat(window, after), colors.tone, 0.9)}
        {current && (
          <Chart
            type="point"
            data={[
              { x: 0, y: 0, color: CLEAR },
              { x: current[0], y: current[1], color: colors.text },
              { x: 100, y: 100, color: CLEAR },
            ]}
            pointStyle={{ pointSize: 60 }}
            showGrid={false}
            animate={false}
          />
        )}
      </ZStack>
    );
  }

  if (family === "accessoryCircular") {
    return (
      <ZStack modifiers={createRootModifiers(CLEAR)}>
        <AccessoryWidgetBackground />
        <VStack spacing={1} modifiers={[padding({ horizontal: 6 })]}>
          <Image systemName="water.waves" size={13} />
          {renderText(nextTide ? nextTide.time : "–", 15, true, colors.text)}
          {nextTide && renderText(nextTide.label, 10, false, colors.text)}
        </VStack>
      </ZStack>
    );
  }

  if (family === "accessoryRectangular") {
    return (
      <HStack spacing={0} modifiers={createRootModifiers(CLEAR)}>
        <VStack alignment="leading" spacing={1}>
          {renderText(entry.heading, 12, false, colors.textMuted)}
          <HStack spacing={4}>
            <Image systemName={symbol} size={15} />
            {renderText(entry.title, 16, true, colors.text)}
          </HStack>
          {renderText(entry.detail, 13, entry.hasVerdict, colors.text)}
          {renderNote(12, nextTideText)}
        </VStack>
        <Spacer minLength={0} />
      </HStack>
    );
  }

  const sky = {
    type: "linearGradient" as const,
    colors: [colors.skyTop, colors.skyBottom],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  };
  // A status or a No has a sentence in place of the window's times.
  const isSentence = !entry.hasVerdict || entry.tone === "danger";
  // iOS 16 has no container background, and a tinted Home Screen must get no opaque one.
  return (
    <ZStack modifiers={createRootModifiers(sky)}>
      {isFullColor && <Rectangle modifiers={[foregroundStyle(sky)]} />}
      <VStack alignment="leading" spacing={0}>
        <HStack alignment="top" spacing={0} modifiers={[padding({ top: 12, horizontal: 14 })]}>
          <VStack alignment="leading" spacing={0}>
            {renderText(entry.heading, 12, false, colors.textMuted)}
            <HStack spacing={5}>
              <Image systemName={symbol} size={entry.hasVerdict ? 22 : 16} color={colors.tone} />
              {renderText(entry.title, entry.hasVerdict ? 28 : 17, true, colors.text)}
            </HStack>
            {isSentence
              ? renderText(entry.detail, 12, entry.hasVerdict, colors.text, 2)
              : renderText(entry.detail, 16, true, colors.text)}
            {renderNote(12, isMedium ? undefined : nextTideText)}
          </VStack>
          <Spacer minLength={isMedium ? 8 : 0} />
          {isMedium && (
            <VStack alignment="trailing" spacing={5}>
              {entry.tides.map((tide) => renderReading(tide.label + " " + tide.height, tide.time))}
              {entry.wind && renderReading(entry.wind.label, entry.wind.value)}
            </VStack>
          )}
        </HStack>
        <Spacer minLength={0} />
        {entry.curve && renderCurve(entry.curve)}
        {entry.age && (
          <HStack modifiers={[padding({ top: 3, bottom: 6, horizontal: 16 })]}>
            {renderText(entry.age, 11, false, colors.textMuted)}
          </HStack>
        )}
      </VStack>
    </ZStack>
  );
}
