import { router } from "expo-router";
import { useState } from "react";
import { useSnapshot } from "valtio";
import { FeatureRow } from "@/account/components/FeatureRow";
import { InstrumentOptions } from "@/instruments/components/InstrumentOptions";
import { TileGrid } from "@/instruments/components/TileGrid";
import { instrumentLayout, placeTile } from "@/instruments/layout";
import { TILE_TYPES, TILES } from "@/instruments/tiles";
import { boatData } from "@/position/store";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Icon } from "@/ui/Icon";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";

export function InstrumentsSheet() {
  const { tiles } = useSnapshot(instrumentLayout);
  const [editing, setEditing] = useState(false);
  const spare = TILE_TYPES.filter((type) => !tiles.some((tile) => tile.type === type));
  return (
    <Sheet
      title="Instruments"
      detent="full"
      footer={
        <Button
          title={editing ? "Done" : "Edit tiles"}
          variant={editing ? "primary" : "secondary"}
          onPress={() => setEditing(!editing)}
        />
      }
    >
      <NoDataBanner />
      {tiles.length > 0 ? (
        <TileGrid editing={editing} />
      ) : (
        <EmptyState icon="gauge" title="No tiles" message="Add the figures that you steer by." />
      )}
      {editing && spare.length > 0 && (
        <Section title="Add a tile">
          {spare.map((type) => (
            <FeatureRow
              key={type}
              feature={TILES[type].feature}
              title={TILES[type].label}
              subtitle={TILES[type].name}
              onPress={() => placeTile(type)}
            >
              <Icon name="add" tone="accent" />
            </FeatureRow>
          ))}
        </Section>
      )}
      {!editing && <InstrumentOptions />}
    </Sheet>
  );
}

function NoDataBanner() {
  const { fix, readings } = useSnapshot(boatData);
  if (fix || Object.keys(readings).length > 0) return null;
  return (
    <Banner
      message="No data from the boat."
      action={{ title: "Choose a source", onPress: () => router.navigate("/position") }}
    />
  );
}
