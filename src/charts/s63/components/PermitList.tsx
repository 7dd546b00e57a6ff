import { useState } from "react";
import { useSnapshot } from "valtio";

import { SupplierPermits } from "@/charts/s63/components/SupplierPermits";
import { permitStore } from "@/charts/s63/store";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { TextField } from "@/ui/TextField";

/** Fewer than this are found sooner by eye. */
const SEARCHED_FROM = 20;

export function PermitList() {
  const { permits, isRead } = useSnapshot(permitStore);
  const [search, setSearch] = useState("");
  if (permits.length === 0) {
    return (
      <Section title="Permits">
        {isRead ? (
          <Row title="None yet" subtitle="Import the PERMIT.TXT from your chart supplier." />
        ) : (
          <Row title="Reading permits…" />
        )}
      </Section>
    );
  }
  const suppliers = [...new Set(permits.map(({ supplier }) => supplier))].sort();
  return (
    <>
      {(permits.length >= SEARCHED_FROM || !!search) && (
        <TextField label="Find a permit" autoCorrect={false} value={search} onChange={setSearch} />
      )}
      {suppliers.map((supplier) => (
        <SupplierPermits
          key={supplier}
          supplier={supplier}
          permits={permits.filter((permit) => permit.supplier === supplier)}
          wanted={search.trim().toUpperCase()}
        />
      ))}
    </>
  );
}
