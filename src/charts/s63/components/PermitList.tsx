import { useState } from "react";
import { useSnapshot } from "valtio";

import { daysLeft, WARNING_DAYS } from "@/charts/s63/expiry";
import { permitStore } from "@/charts/s63/store";
import { countOf } from "@/charts/summary";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text, type Tone } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { useNow } from "@/ui/useNow";
import { MINUTE_MS } from "@/units/measures";

/** A supplier's file can hold thousands. */
const PAGE = 20;

function standing(expiry: string, nowMs: number): { words: string; tone: Tone } {
  const days = daysLeft(expiry, nowMs);
  if (days < 0) return { words: `Expired ${expiry}`, tone: "danger" };
  if (days > WARNING_DAYS) return { words: `Until ${expiry}`, tone: "secondary" };
  const left = days === 0 ? "Last day" : `${countOf(days, "day")} left`;
  return { words: `${left}, ${expiry}`, tone: "warning" };
}

/** Those that end first come first. */
export function PermitList() {
  const { permits } = useSnapshot(permitStore);
  const nowMs = useNow(MINUTE_MS);
  const [search, setSearch] = useState("");
  const [most, setMost] = useState(PAGE);
  const wanted = search.trim().toUpperCase();
  const found = permits
    .filter(({ cell }) => cell.includes(wanted))
    .sort((a, b) => (a.expiry + a.cell < b.expiry + b.cell ? -1 : 1));
  return (
    <>
      {permits.length > PAGE && (
        <TextField label="Find a permit" autoCorrect={false} value={search} onChange={setSearch} />
      )}
      <Section title={permits.length > 0 ? countOf(permits.length, "permit") : "Permits"}>
        {permits.length === 0 && (
          <Row title="None yet" subtitle="Import the PERMIT.TXT from your chart supplier." />
        )}
        {!!wanted && found.length === 0 && <Row title="No permit has that name" />}
        {found.slice(0, most).map(({ supplier, cell, expiry }) => {
          const { words, tone } = standing(expiry, nowMs);
          return (
            <Row key={supplier + cell} title={cell} subtitle={supplier && `Supplier ${supplier}`}>
              <Text variant="caption" tone={tone} tabular>
                {words}
              </Text>
            </Row>
          );
        })}
        {found.length > most && (
          <Row title="Show more" tone="accent" onPress={() => setMost(most + PAGE)} />
        )}
      </Section>
    </>
  );
}
