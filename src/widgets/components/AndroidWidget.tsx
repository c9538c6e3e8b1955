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
const MIN_READINGS_WIDTH = 136;
const COLUMN_GAP = 4;
/** The space above and below the curve. */
const SUMMARY_HEIGHT = 100;
const FOOTER_HEIGHT = 20;
const MAX_CURVE_HEIGHT = 72;
const MIN_CURVE_HEIGHT = 14;
const SYMBOL_SIZE = 22;
/** The width of a bold Roboto character in a wide word, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.61;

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

function Summary({ entry, colors, width }: PartProps & { width: number }) {
  const { heading, hasVerdict, title, detail } = entry;
  const symbolWidth = SYMBOL_SIZE + 6;
  // A status or a No has a sentence in place of the window's times.
  const isSentence = !hasVerdict || entry.tone === "danger";
  const verdictFontSize = isSentence ? 22 : 27;
  return (
    <FlexWidget style={{ width }}>
      <Line text={heading} fontSize={12} fontWeight="500" color={colors.textMuted} />
      <FlexWidget
        style={{ flexDirection: "row", alignItems: "center", height: isSentence ? 28 : 36 }}
      >
        <SvgWidget
          svg={drawToneSymbol(entry.tone, colors)}
          style={{ width: SYMBOL_SIZE, height: SYMBOL_SIZE, marginRight: 6 }}
        />
        <Line
          text={title}
          fontSize={fitFontSize(title, width - symbolWidth, hasVerdict ? verdictFontSize : 16)}
          fontWeight="bold"
          color={colors.text}
        />
      </FlexWidget>
      <Line
        text={detail}
        maxLines={isSentence ? 2 : 1}
        fontSize={isSentence ? 12 : fitFontSize(detail, width, 16)}
        fontWeight={hasVerdict ? "bold" : "normal"}
        color={colors.text}
      />
    </FlexWidget>
  );
}

function Readings({ entry: { tides, wind }, colors, width }: PartProps & { width: number }) {
  const readings = [
    ...tides.map(({ label, height, time }) => ({ label: `${label} ${height}`, value: time })),
    ...(wind ? [wind] : []),
  ];
  return (
    <FlexWidget style={{ width }}>
      {readings.map(({ label, value }) => (
        <FlexWidget
          key={label}
          style={{ flexDirection: "row", alignItems: "center", width, height: 24 }}
        >
          {/* The label takes the width that the value leaves, so a value is never truncated. */}
          <FlexWidget style={{ flex: 1, alignItems: "flex-end", marginRight: 6 }}>
            <Line text={label} fontSize={12} color={colors.textMuted} />
          </FlexWidget>
          <Line text={value} fontSize={14} fontWeight="bold" color={colors.text} />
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
  const contentWidth = width - 2 * PADDING;
  const readingsWidth = Math.max(MIN_READINGS_WIDTH, contentWidth / 2);
  const nextTide = isMedium ? undefined : entry.tides.at(0);
  const note = entry.caveat ?? (nextTide && `${nextTide.label} ${nextTide.time}`);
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
      <FlexWidget style={{ width, paddingHorizontal: PADDING, paddingTop: 11 }}>
        <FlexWidget style={{ flexDirection: "row", flexGap: COLUMN_GAP }}>
          <Summary
            {...{ entry, colors }}
            width={contentWidth - (isMedium ? readingsWidth + COLUMN_GAP : 0)}
          />
          {isMedium && <Readings {...{ entry, colors }} width={readingsWidth} />}
        </FlexWidget>
        {!!note && (
          <Line
            text={note}
            fontSize={fitFontSize(note, contentWidth, 12)}
            fontWeight="500"
            color={entry.caveat ? colors.caveat : colors.textMuted}
          />
        )}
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
