import { Directory, File, Paths } from "expo-file-system";

import { redirectSystemPath } from "@/app/+native-intent";
import { fileStore } from "@/platform/files";
import { incomingFiles } from "@/platform/incoming";
import { pickFolder } from "@/platform/picker";

// These run against the in-memory file system that expo-file-system ships for Jest.

test("a file is written in pieces, read by range, moved and removed", async () => {
  const writer = await fileStore.create("a/b/one");
  await writer.write(Uint8Array.of(1, 2, 3));
  await writer.write(Uint8Array.of(4, 5));
  await writer.close();
  await fileStore.move("a/b/one", "a/c/two");

  const source = await fileStore.open("a/c/two");
  const reads = await Promise.all([source.read(3, 9), source.read(1, 2), source.read(5, 1)]);
  expect(reads.map((bytes) => [...bytes])).toEqual([[4, 5], [2, 3], []]);
  expect(await fileStore.list("a/c")).toEqual(["two"]);

  await fileStore.remove("a");
  await fileStore.remove("a");
  expect(await fileStore.list("a/c")).toEqual([]);
  await expect(fileStore.open("a/c/two")).rejects.toThrow("No such file");
});

test("the file that launched the app waits for a listener, and its original stays", async () => {
  const original = new File(Paths.cache, "Biscay gale.grb");
  await original.write("GRIB");
  expect(redirectSystemPath({ path: "fairlead://weather" })).toBe("fairlead://weather");
  expect(redirectSystemPath({ path: original.uri })).toBe("/");

  const heard = [];
  incomingFiles.listen((files) => heard.push(...files));
  expect(heard).toMatchObject([{ name: "Biscay gale.grb", size: 4 }]);
  await heard[0].placeAt("library/x/given-0");
  expect((await fileStore.open("library/x/given-0")).size).toBe(4);
  expect(original.exists).toBe(true);
});

test("a picked folder's files can be read where they lie, and copied later", async () => {
  const original = new File(Paths.cache, "usb/B1/SERIAL.ENC");
  original.parentDirectory.create({ intermediates: true });
  await original.write("ZZWK");
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(new Directory(Paths.cache, "usb"));

  const [file] = await pickFolder();
  expect(file.name).toBe("usb/B1/SERIAL.ENC");
  expect(String.fromCharCode(...(await file.source.read(0, 2)))).toBe("ZZ");
  await file.placeAt("library/y/given-0");
  expect([(await fileStore.open("library/y/given-0")).size, original.exists]).toEqual([4, true]);
});
