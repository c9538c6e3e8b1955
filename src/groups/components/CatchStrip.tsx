import { ScrollView } from "react-native";

import type { SharedCatch } from "@/api/generated";
import { useCatchText } from "@/catches/hooks/useCatchText";
import { SharedPhoto } from "@/groups/components/SharedPhoto";
import { joinTexts } from "@/i18n/joinTexts";
import { FishSilhouette } from "@/species/components/FishSilhouette";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Touchable } from "@/ui/Touchable";

interface Props {
  catches: SharedCatch[];
  selectedId: string;
  onSelect: (catchId: string) => void;
}

/** The thumbnails of a trip's catches. */
export function CatchStrip({ catches, selectedId, onSelect }: Props) {
  const styles = useStyles();
  const { describeSize, describeSpecies } = useCatchText();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {catches.map((item) => (
        <Touchable
          key={item.id}
          aria-label={joinTexts([describeSpecies(item), describeSize(item)])}
          aria-selected={item.id === selectedId}
          style={[styles.thumbnail, item.id === selectedId && styles.selected]}
          onPress={() => onSelect(item.id)}
        >
          <FishSilhouette speciesId={item.species} size={40} />
          <SharedPhoto sharedCatch={item} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  thumbnail: {
    alignItems: "center",
    justifyContent: "center",
    width: 56,
    height: 56,
    overflow: "hidden",
    borderRadius: RADIUS.inset,
    backgroundColor: colors.primaryContainer,
  },
  selected: {
    outlineWidth: 2,
    outlineOffset: 1,
    outlineStyle: "solid",
    outlineColor: colors.primary,
  },
}));
