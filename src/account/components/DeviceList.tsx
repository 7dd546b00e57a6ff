import { useCallback, useEffect, useState } from "react";
import { type Device, listDevices, removeDevice } from "@/api/account";
import { callApi } from "@/api/client";
import { messageOf } from "@/bytes/errors";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { ConfirmButton } from "@/ui/ConfirmButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

export function DeviceList() {
  const format = useFormat();
  const [{ devices, error }, setAnswer] = useState<{ devices?: Device[]; error?: string }>({});
  const fail = useCallback((fault: unknown) => setAnswer({ error: messageOf(fault) }), []);
  const load = useCallback(() => void callApi(listDevices, {}).then(setAnswer, fail), [fail]);
  useEffect(load, [load]);

  if (error) {
    const retry = { title: "Retry", onPress: load };
    return <Banner title="Your devices are out of reach" message={error} action={retry} />;
  }
  const remove = (id: string) => callApi(removeDevice, { params: { id } }).then(load, fail);
  return (
    <Section title="Devices">
      {!devices && <Row title="Asking the server…" tone="secondary" />}
      {devices?.map(({ id, platformLabel, lastSeen, current }) => (
        <Row
          key={id}
          title={platformLabel}
          subtitle={current ? "This device" : `Last seen ${format.date(Date.parse(lastSeen))}`}
        >
          {!current && (
            <ConfirmButton title="Remove" confirmTitle="Remove" onConfirm={() => remove(id)} />
          )}
        </Row>
      ))}
    </Section>
  );
}
