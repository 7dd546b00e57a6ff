import { useState } from "react";

import { RemovalQuestion } from "@/charts/s63/components/RemovalQuestion";
import { daysLeft, WARNING_DAYS } from "@/charts/s63/expiry";
import type { PermitChoice } from "@/charts/s63/removal";
import type { ListedPermit } from "@/charts/s63/store";
import { dotted } from "@/charts/summary";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { useNow } from "@/ui/useNow";
import { countOf } from "@/units/count";
import { MINUTE_MS } from "@/units/measures";

/** A supplier's file can hold thousands. */
const PAGE = 20;
const HOW_TO_RENEW =
  "Renew with this supplier and import the new PERMIT.TXT. After a permit's last day its chart " +
  "still opens, but takes no newer updates.";

interface SupplierPermitsProps {
  supplier: string;
  permits: readonly ListedPermit[];
  /** Part of a cell's name, in capitals. */
  wanted: string;
}

/** Those that end first come first. */
export function SupplierPermits({ supplier, permits, wanted }: SupplierPermitsProps) {
  const nowMs = useNow(MINUTE_MS);
  const [most, setMost] = useState(PAGE);
  const [asked, setAsked] = useState<PermitChoice | null>(null);
  const found = permits
    .filter(({ cell }) => cell.includes(wanted))
    .sort((a, b) => (a.expiry + a.cell < b.expiry + b.cell ? -1 : 1));
  const count = countOf(permits.length, "permit");
  const isDue = permits.some(({ expiry }) => daysLeft(expiry, nowMs) <= WARNING_DAYS);
  const question = asked && (
    <RemovalQuestion key={asked.cell} choice={asked} onClose={() => setAsked(null)} />
  );
  return (
    <Section
      title={dotted(`Supplier ${supplier}`, count)}
      footer={isDue ? HOW_TO_RENEW : undefined}
    >
      {found.length === 0 && <Row title="No permit has that name" />}
      {found.slice(0, most).map(({ cell, expiry }) =>
        asked?.cell === cell ? (
          question
        ) : (
          <Row key={cell} title={cell} subtitle={`Until ${expiry}`}>
            <Standing days={daysLeft(expiry, nowMs)} />
            <IconButton
              icon="delete"
              label={`Remove the permit for ${cell}`}
              onPress={() => setAsked({ supplier, cell })}
            />
          </Row>
        ),
      )}
      {found.length > most && (
        <Row title="Show more" tone="accent" onPress={() => setMost(most + PAGE)} />
      )}
      {asked && !asked.cell
        ? question
        : permits.length > 1 && (
            <Row
              title={`Remove all ${count}`}
              tone="danger"
              onPress={() => setAsked({ supplier })}
            />
          )}
    </Section>
  );
}

function Standing({ days }: { days: number }) {
  if (days > WARNING_DAYS) return null;
  return (
    <Text variant="caption" tone={days < 0 ? "danger" : "warning"} bold>
      {days < 0 ? "Expired" : days === 0 ? "Last day" : `${countOf(days, "day")} left`}
    </Text>
  );
}
