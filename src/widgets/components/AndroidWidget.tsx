// The library calls these components as plain functions, so React Compiler must not add hooks.
"use no memo";

import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from "react-native-android-widget";

import { RADIUS } from "@/theme/metrics";
import type { TimelineEntry } from "@/widgets/timelineEntry";
import { getWidgetColors, type WidgetColors } from "@/widgets/widgetColors";
import { drawBackground, drawToneSymbol, type WidgetSize } from "@/widgets/widgetSvg";

interface PartProps {
  entry: TimelineEntry;
  colors: WidgetColors;
}

const MEDIUM_MIN_WIDTH = 270;
const PADDING = 14;
const READINGS_WIDTH = 128;
/** The space above and below the curve. */
const SUMMARY_HEIGHT = 100;
const FOOTER_HEIGHT = 20;
const MAX_CURVE_HEIGHT = 72;
const MIN_CURVE_HEIGHT = 14;
const SYMBOL_SIZE = 22;
/** The mean width of a bold Roboto character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.56;

/** The widget is a bitmap of a fixed size, so its text cannot follow the system's font scale. */
function Line({
  text,
  maxLines = 1,
  ...style
}: { text: string; maxLines?: number } & TextWidgetStyle) {
  return <TextWidget {...{ text, maxLines, style }} truncate="END" allowFontScaling={false} />;
}

function fitFontSize(text: string, width: number, maxSize: number): number {
  return Math.max(11, Math.min(maxSize, Math.floor(width / (text.length * CHARACTER_WIDTH))));
}

function Summary({ entry, colors, width, note }: PartProps & { width: number; note?: string }) {
  const { heading, hasVerdict, title, detail, caveat } = entry;
  const symbolWidth = SYMBOL_SIZE + 6;
  const lastLine = caveat ?? note;
  return (
    <FlexWidget style={{ width }}>
      <Line text={heading} fontSize={12} fontWeight="500" color={colors.textMuted} />
      <FlexWidget
        style={{ flexDirection: "row", alignItems: "center", height: hasVerdict ? 36 : 28 }}
      >
        <SvgWidget
          svg={drawToneSymbol(entry.tone, colors)}
          style={{ width: SYMBOL_SIZE, height: SYMBOL_SIZE, marginRight: 6 }}
        />
        <Line
          text={title}
          fontSize={fitFontSize(title, width - symbolWidth, hasVerdict ? 27 : 16)}
          fontWeight="bold"
          color={colors.text}
        />
      </FlexWidget>
      <Line
        text={detail}
        maxLines={hasVerdict ? 1 : 2}
        fontSize={hasVerdict ? fitFontSize(detail, width, 16) : 12}
        fontWeight={hasVerdict ? "bold" : "normal"}
        color={colors.text}
      />
      {!!lastLine && (
        <Line
          text={lastLine}
          fontSize={fitFontSize(lastLine, width, 12)}
          fontWeight="500"
          color={caveat ? colors.caveat : colors.textMuted}
        />
      )}
    </FlexWidget>
  );
}

function Readings({ entry: { tides, wind }, colors }: PartProps) {
  const readings = [
    ...tides.map(({ label, height, time }) => ({ label: `${label} ${height}`, value: time })),
    ...(wind ? [wind] : []),
  ];
  return (
    <FlexWidget style={{ flex: 1, alignItems: "flex-end" }}>
      {readings.map(({ label, value }) => (
        <FlexWidget key={label} style={{ flexDirection: "row", alignItems: "center", height: 24 }}>
          <Line text={label} fontSize={12} color={colors.textMuted} marginRight={6} />
          <Line text={value} fontSize={15} fontWeight="bold" color={colors.text} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

function VerdictWidget({ entry, colors, size }: PartProps & { size: WidgetSize }) {
  const { width, height } = size;
  const isMedium = width >= MEDIUM_MIN_WIDTH;
  const bottom = height - FOOTER_HEIGHT;
  const top = Math.max(SUMMARY_HEIGHT, bottom - MAX_CURVE_HEIGHT);
  const curve = bottom - top >= MIN_CURVE_HEIGHT ? entry.curve : undefined;
  const nextTide = entry.tides.at(0);
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: entry.url }}
      accessibilityLabel={entry.accessibilityLabel}
      style={{ width, height, borderRadius: RADIUS.card, overflow: "hidden" }}
    >
      <SvgWidget
        svg={drawBackground(curve, size, { top, bottom }, colors)}
        style={{ width, height }}
      />
      <FlexWidget
        style={{ width, flexDirection: "row", paddingHorizontal: PADDING, paddingTop: 11 }}
      >
        <Summary
          {...{ entry, colors }}
          width={width - 2 * PADDING - (isMedium ? READINGS_WIDTH + PADDING : 0)}
          note={nextTide && !isMedium ? `${nextTide.label} ${nextTide.time}` : undefined}
        />
        {isMedium && <Readings {...{ entry, colors }} />}
      </FlexWidget>
      {!!entry.age && bottom >= SUMMARY_HEIGHT && (
        <Line
          text={entry.age}
          fontSize={11}
          color={colors.textMuted}
          marginLeft={PADDING}
          marginTop={bottom}
        />
      )}
    </OverlapWidget>
  );
}

/** Android chooses between the two trees by the system's colour scheme. */
export function renderAndroidWidget(entry: TimelineEntry, { width, height }: WidgetSize) {
  const renderScheme = (scheme: "light" | "dark") => (
    <VerdictWidget
      entry={entry}
      colors={getWidgetColors(scheme, entry.tone)}
      size={{ width, height }}
    />
  );
  return { light: renderScheme("light"), dark: renderScheme("dark") };
}
