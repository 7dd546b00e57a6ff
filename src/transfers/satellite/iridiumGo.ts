/** The Iridium GO!'s SOAP service. docs/developing/phones.md says what is known of it. */
import { XMLBuilder, XMLParser } from "fast-xml-parser";
import { z } from "zod";

import { InputError } from "@/bytes/errors";
import { backendLink } from "@/platform/backend";

type CallStatus = "idle" | "dialling" | "connected" | "hangingUp";

/** A hotspot that must be dialled. Dialling and hanging up only begin when they resolve. */
export interface Dialler {
  status(): Promise<CallStatus>;
  dial(): Promise<void>;
  hangUp(): Promise<void>;
}

export interface UnitSettings {
  unitAddress: string;
  userName: string;
  password: string;
  serverIp: string;
}

const NAMESPACE = "http://iridiumgo.lan/sdk/";
const INTERNET_CALL_TASK = 2;
const STATUS_NAME = "Internet connection status";
/** By the unit's number. 1 to 3 are dialling, negotiating and authenticating. */
const STATUSES = ["idle", "dialling", "dialling", "dialling", "connected", "hangingUp"] as const;
const TIMEOUT_MS = 15_000;
const STRANGE_REPLY = "The reply is not an Iridium GO!'s. Check the unit's address.";

const resultSchema = z.object({
  error: z.string(),
  errorMessage: z.string().optional(),
  status: z.array(z.object({ name: z.string(), value: z.string() })).optional(),
});

export function addressProblem(address: string): string | undefined {
  if (/^[a-z0-9.-]+(:\d{1,5})?$/i.test(address.trim())) return undefined;
  return "Enter the unit's address, such as 192.168.0.1.";
}

export function serverIpProblem(address: string): string | undefined {
  if (z.ipv4().safeParse(address.trim()).success) return undefined;
  return "Enter the server's IP address: four numbers with dots between.";
}

const option = (name: string, value: string, dataType = "boolean") => ({ name, value, dataType });

export function iridiumGo(unit: UnitSettings): Dialler {
  const perform = async (options: object[]) => {
    const requestList = { taskID: INTERNET_CALL_TASK, options };
    await send(unit, "performTask", { taskList: { requestList } });
  };
  return {
    async status() {
      const request = { options: option("active call", "", "") };
      const { status = [] } = await send(unit, "getStatus", { request });
      // The unit may leave the entry out while there is no call.
      const code = status.find(({ name }) => name === STATUS_NAME)?.value ?? "0";
      const known = STATUSES[Number.parseInt(code)];
      if (!known) throw new InputError(`The Iridium GO! reports an unknown state, "${code}".`);
      return known;
    },
    dial: () =>
      perform([
        option("set state", "1"),
        // Or every other app on the phone would use the call too.
        option("Firewall allow all traffic", "false"),
        option("Firewall exceptions", `${unit.serverIp.trim()}-all`, "string"),
        option("Enable DNS forwarding", "true"),
      ]),
    hangUp: () => perform([option("set state", "0")]),
  };
}

async function send(unit: UnitSettings, operation: string, parts: object) {
  const problem = addressProblem(unit.unitAddress);
  if (problem) throw new InputError(problem);
  const userCredentials = { userName: unit.userName, password: unit.password };
  const body = new XMLBuilder({ ignoreAttributes: false }).build({
    "soap:Envelope": {
      "@_xmlns:soap": "http://schemas.xmlsoap.org/soap/envelope/",
      "@_xmlns:sdk": NAMESPACE,
      "soap:Body": { [`sdk:${operation}`]: { userCredentials, ...parts } },
    },
  });
  const headers = {
    "Content-Type": "text/xml; charset=utf-8",
    SOAPAction: `"${NAMESPACE}${operation}"`,
  };
  const address = unit.unitAddress.trim();
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(), TIMEOUT_MS);
  const text = await backendLink
    .fetch(`http://${address}/sdk/sdk.php`, { method: "POST", headers, body, signal: stop.signal })
    .then((reply) => reply.text())
    .catch(() => {
      throw new InputError(`No Iridium GO! answers at ${address}. Join its Wi-Fi.`);
    })
    .finally(() => clearTimeout(timer));
  return resultIn(text, operation);
}

function resultIn(text: string, operation: string) {
  const body = soapBodyOf(text);
  if (body?.Fault) throw new InputError(`The Iridium GO! refused: ${body.Fault.faultstring}`);
  const [part] = Object.values(body?.[`${operation}Response`] ?? {});
  const result = resultSchema.safeParse(part).data;
  if (!result) throw new InputError(STRANGE_REPLY);
  if (result.error === "0") return result;
  const cause = result.errorMessage || `error ${result.error}`;
  throw new InputError(`The Iridium GO! refused: ${cause}`);
}

function soapBodyOf(text: string): Record<string, Record<string, unknown>> | undefined {
  const isArray = (name: string) => name === "status";
  const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false, isArray });
  try {
    return parser.parse(text).Envelope?.Body;
  } catch {
    return undefined;
  }
}
