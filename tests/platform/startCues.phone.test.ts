import { standInPhone } from "@tests/support/standInPhone";

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetModules();
});

test("the traffic warning sounds in silent mode, with no start timer before it", async () => {
  const phone = standInPhone();
  jest.spyOn(require("react-native").Vibration, "vibrate").mockImplementation(() => {});
  await require("@/platform/startCues").startCues.give("traffic", true);
  expect(phone.audioMode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
  expect(phone.player.playing).toBe(true);
});

test("a locked phone sounds the start with no timers, and gives way to the anchor", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "performance"] });
  const startMs = Date.now();
  jest.spyOn(performance, "now").mockImplementation(() => Date.now() - startMs);
  const phone = standInPhone();
  const listeners = [];
  let sounded = 0;
  jest.doMock("expo-audio", () => ({
    setAudioModeAsync: async () => {},
    createAudioPlayer: () => ({
      play() {
        this.playing = true;
        if (!this.loop) sounded++;
      },
      addListener: (_, listener) => listeners.push(listener),
      ...Object.fromEntries(
        [
          "seekTo",
          "pause",
          "remove",
          "release",
          "setActiveForLockScreen",
          "clearLockScreenControls",
        ].map((name) => [name, () => {}]),
      ),
    }),
  }));
  const { AppState, Vibration } = require("react-native");
  AppState.currentState = "background";
  const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
  const timer = require("@/startline/timer/store");
  const settle = () => new Promise(setImmediate);
  const waitingS = () =>
    [...phone.waiting.values()]
      .filter(({ trigger }) => trigger.channelId === "start")
      .map(({ trigger }) => (trigger.date - startMs) / 1000)
      .sort((a, b) => a - b);

  timer.startCountdown();
  await settle();
  expect(waitingS()).toEqual([60, 240, 300]);
  for (let s = 1; s <= 300; s++) {
    jest.setSystemTime(startMs + s * 1000);
    listeners[0]({ playing: true });
    await settle();
  }
  expect([sounded, vibrate.mock.calls.length]).toEqual([14, 14]);
  expect([waitingS(), phone.shown]).toEqual([[], []]);

  await require("@/platform/siren").siren.ring("Dragging", "");
  const alarms = [...phone.waiting.keys()];
  timer.startCountdown();
  timer.stopTimer();
  await settle();
  expect(sounded).toBe(14);
  expect([...phone.waiting.keys()]).toEqual(alarms);
});
