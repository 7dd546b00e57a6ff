// What a phone has today and the older Hermes on npm lacks. Add nothing that a phone lacks too.

const say = (...parts) => print(parts.join(" "));
globalThis.console = { log: say, info: say, warn: say, error: say, debug: say };
globalThis.performance = { now: Date.now };
globalThis.process = { env: {} };
const clearKnownTimeout = clearTimeout;
globalThis.clearTimeout = (id) => void (id === undefined || clearKnownTimeout(id));
globalThis.queueMicrotask ??= (callback) => void Promise.resolve().then(callback);

const TypedArray = Object.getPrototypeOf(Uint8Array);
for (const { prototype } of [Array, String, TypedArray]) {
  Object.defineProperty(prototype, "at", {
    configurable: true,
    writable: true,
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}

/** UTF-8 and Latin-1 only. Other labels throw, so that no test passes on wrong text. */
globalThis.TextDecoder = class {
  constructor(label = "utf-8") {
    this.isUtf8 = /^utf-?8$/i.test(label);
    this.isKnown = this.isUtf8 || /^(latin1|ascii|iso-8859-1|windows-1252)$/i.test(label);
  }

  decode(input = new Uint8Array()) {
    if (!this.isKnown) throw new RangeError("The Hermes harness cannot decode this encoding");
    const bytes = ArrayBuffer.isView(input) ? input : new Uint8Array(input);
    let text = "";
    for (let at = 0; at < bytes.length; at += 8192) {
      text += String.fromCharCode.apply(null, bytes.subarray(at, at + 8192));
    }
    if (!this.isUtf8) return text;
    return text.replace(/^\xef\xbb\xbf/, "").replace(/[\x80-\xff]+/g, (run) => {
      try {
        return decodeURIComponent(escape(run));
      } catch {
        return "\ufffd";
      }
    });
  }
};

globalThis.TextEncoder = class {
  encode(text = "") {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (char) => char.charCodeAt(0));
  }
};
