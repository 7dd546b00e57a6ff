import type { Hindrance } from "@/platform/boatTypes";

/** What a phone says of itself. Each is true when it stands in the alarm's way. */
export interface PhoneFaults {
  locationOff: boolean;
  locationRefused: boolean;
  backgroundRefused: boolean;
  locationCoarse: boolean;
  notificationsRefused: boolean;
  notificationsMuted: boolean;
  exactAlarmsRefused: boolean;
  doNotDisturb: boolean;
  powerSaving: boolean;
  batteryOptimised: boolean;
}

export interface BatteryCharge {
  /** From 0 to 1, or negative if unknown. */
  level: number;
  pluggedIn: boolean;
}

/** The gravest first. */
const MESSAGES: Record<keyof PhoneFaults, string> = {
  locationOff: "Location is turned off on this phone.",
  locationRefused: "Fairlead may not use this phone's location.",
  backgroundRefused: "Allow location all the time, so that the alarm works with the screen off.",
  locationCoarse: "Precise location is off, so this phone cannot tell if the anchor drags.",
  notificationsRefused: "Notifications are off, so nothing rings if Fairlead is closed.",
  notificationsMuted: "Fairlead's notifications are set to make no sound.",
  exactAlarmsRefused: "Alarms and reminders are not allowed, so the alarm may be minutes late.",
  doNotDisturb: "Do Not Disturb is on and may silence the alarm.",
  powerSaving: "Battery saving is on and may stop the GPS while the screen is off.",
  batteryOptimised: "Android may stop Fairlead overnight. Set its battery use to Unrestricted.",
};

/** A night of GPS takes a large share of a battery. */
const LOW_BATTERY = 0.5;

export function batteryHindrances({ level, pluggedIn }: BatteryCharge): Hindrance[] {
  if (pluggedIn || level < 0 || level >= LOW_BATTERY) return [];
  return [{ message: `The battery is at ${Math.round(level * 100)}%. Plug in for the night.` }];
}

export function phoneHindrances(
  faults: PhoneFaults,
  fixFor: (fault: keyof PhoneFaults) => Hindrance["fix"],
): Hindrance[] {
  // A refusal says it all: what depends on the permission is not listed again.
  const shown = {
    ...faults,
    backgroundRefused: faults.backgroundRefused && !faults.locationRefused,
    locationCoarse: faults.locationCoarse && !faults.locationRefused,
    notificationsMuted: faults.notificationsMuted && !faults.notificationsRefused,
  };
  return (Object.keys(MESSAGES) as (keyof PhoneFaults)[])
    .filter((fault) => shown[fault])
    .map((fault) => ({ message: MESSAGES[fault], fix: fixFor(fault) }));
}
