import { useState } from "react";
import { useSnapshot } from "valtio";

import { messageOf } from "@/bytes/errors";
import { damagedRows, removeDamagedRows } from "@/files/damaged";
import { DATABASE_DAMAGED, databaseFile, eraseAtNextStart } from "@/files/soundness";
import { Banner } from "@/ui/Banner";
import { ConfirmButton } from "@/ui/ConfirmButton";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

export function DamageNotice({ onPress }: { onPress: () => void }) {
  const { isDamaged } = useSnapshot(databaseFile);
  const hasRows = Object.keys(useSnapshot(damagedRows)).length > 0;
  const text = isDamaged ? "The database is damaged" : "Some saved data is damaged";
  return (isDamaged || hasRows) && <Notice tone="warning" text={text} onPress={onPress} />;
}

/** Says what is damaged, and is the only place where any of it is deleted. */
export function DamageSheet() {
  const { isDamaged, willBeErased } = useSnapshot(databaseFile);
  const tables = Object.values(useSnapshot(damagedRows));
  const [failure, setFailure] = useState("");
  const attempt = (action: () => Promise<void>) => () =>
    action().then(
      () => setFailure(""),
      (error) => setFailure(messageOf(error)),
    );

  return (
    <Sheet title="Damaged data" detent="full">
      {!!failure && <Banner tone="danger" message={failure} />}
      {willBeErased ? (
        <Banner message="Close Fairlead and open it again. It will start with an empty database." />
      ) : isDamaged ? (
        <>
          <Banner tone="danger" message={DATABASE_DAMAGED} />
          <Text>
            Nothing has been deleted. The anchor watch, your position and any charts that still show
            carry on. Export any routes and waypoints that you can still see.
          </Text>
          <Text>
            To save again, start afresh. That erases your charts, permits, weather, tides, routes,
            waypoints, polars and recorded starts. Your settings, account and user permit stay.
          </Text>
          <ConfirmButton
            title="Start afresh"
            confirmTitle="Erase saved data"
            onConfirm={attempt(eraseAtNextStart)}
          />
        </>
      ) : tables.length > 0 ? (
        <>
          <Section footer="These cannot be read, and are left out. The rest is not affected.">
            {tables.flatMap(({ rows: { table, noun, advice }, names }) =>
              names.map((name, i) => (
                <Row
                  key={`${table}${i}`}
                  title={name ? `The ${noun} “${name}”` : `A saved ${noun}`}
                  subtitle={advice}
                />
              )),
            )}
          </Section>
          <ConfirmButton
            title="Remove"
            confirmTitle="Remove damaged data"
            onConfirm={attempt(removeDamagedRows)}
          />
        </>
      ) : (
        <EmptyState title="No damage has been found" />
      )}
    </Sheet>
  );
}
