/** Replaces the device libraries with stand-ins that record what they are asked. */
export function standInPhone() {
  const phone = {
    granted: { foreground: true, background: true, notifications: true, exact: true },
    tasks: new Map(),
    taskOptions: null,
    service: null,
    waiting: new Map(),
    shown: [],
    channel: null,
    audioMode: null,
    player: null,
    awake: false,
    sockets: [],
  };
  const permission = (name) => async () => ({ granted: phone.granted[name] });
  const enumsOf = (path) => jest.requireActual(`../../node_modules/${path}`);

  jest.doMock("expo-router/entry", () => ({}));
  jest.doMock("expo-task-manager", () => ({ defineTask: (id, run) => phone.tasks.set(id, run) }));
  jest.doMock("expo-location", () => ({
    Accuracy: enumsOf("expo-location/src/Location.types").LocationAccuracy,
    ActivityType: enumsOf("expo-location/src/Location.types").LocationActivityType,
    getForegroundPermissionsAsync: permission("foreground"),
    requestForegroundPermissionsAsync: permission("foreground"),
    getBackgroundPermissionsAsync: permission("background"),
    requestBackgroundPermissionsAsync: permission("background"),
    hasServicesEnabledAsync: async () => true,
    watchPositionAsync: async () => ({ remove() {} }),
    hasStartedLocationUpdatesAsync: async () => phone.taskOptions !== null,
    startLocationUpdatesAsync: async (_, options) => void (phone.taskOptions = options),
    stopLocationUpdatesAsync: async () => void (phone.taskOptions = null),
  }));
  jest.doMock("expo-location/next", () => ({
    ...enumsOf("expo-location/src/next/types/Position.types"),
    Location: {
      getBackgroundPermissions: permission("background"),
      ensureBackgroundSessionStarted: async (options) => void (phone.service = options),
      stopBackgroundSession: async () => void (phone.service = null),
      getBackgroundSessionStatus: () => ({ unthrottled: phone.service !== null }),
    },
    LocationUpdatesHandle: class {
      withProfile = (profile) => Object.assign(this, { profile });
      start = async () => void (phone.taskOptions = { profile: this.profile });
      stop = async () => void (phone.taskOptions = null);
      hasStarted = async () => phone.taskOptions !== null;
    },
  }));
  jest.doMock("expo-notifications", () => ({
    ...enumsOf("expo-notifications/src/Notifications.types"),
    ...enumsOf("expo-notifications/src/NotificationChannelManager.types"),
    setNotificationHandler() {},
    getPermissionsAsync: permission("notifications"),
    requestPermissionsAsync: permission("notifications"),
    getExactAlarmPermissionsAsync: permission("exact"),
    setNotificationChannelAsync: async (id, channel) => (phone.channel = { id, ...channel }),
    async scheduleNotificationAsync(request) {
      if (request.trigger.date) phone.waiting.set(request.identifier, request);
      else phone.shown.push(request);
    },
    cancelScheduledNotificationAsync: async (id) => void phone.waiting.delete(id),
    dismissNotificationAsync: async () => {},
  }));
  jest.doMock("expo-audio", () => ({
    setAudioModeAsync: async (mode) => void (phone.audioMode = mode),
    createAudioPlayer: () =>
      (phone.player = {
        playing: false,
        onLockScreen: false,
        play: () => (phone.player.playing = true),
        pause: () => (phone.player.playing = false),
        setActiveForLockScreen: (on) => (phone.player.onLockScreen = on),
        clearLockScreenControls: () => (phone.player.onLockScreen = false),
        addListener: (_, listener) => (phone.player.report = listener),
        seekTo: async () => {},
        remove() {},
        release() {},
      }),
  }));
  jest.doMock("expo-haptics", () => ({
    NotificationFeedbackType: { Error: "error" },
    notificationAsync: async () => {},
  }));
  jest.doMock("expo-keep-awake", () => ({
    activateKeepAwakeAsync: async () => void (phone.awake = true),
    deactivateKeepAwake: async () => void (phone.awake = false),
  }));
  jest.doMock("expo-battery", () => ({
    ...enumsOf("expo-battery/src/Battery.types"),
    getPowerStateAsync: async () => ({ batteryLevel: 0.9, batteryState: 1, lowPowerMode: false }),
    isBatteryOptimizationEnabledAsync: async () => false,
  }));
  jest.doMock("@/platform/sockets", () => ({
    openSocket(address, events) {
      phone.sockets.push({ address, events });
      return { write() {}, close() {} };
    },
  }));
  return phone;
}
