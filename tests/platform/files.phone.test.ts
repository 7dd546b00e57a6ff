import { createHash } from "node:crypto";

import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import { redirectSystemPath } from "@/app/+native-intent";
import { memorySource } from "@/bytes/source";
import { checksumOf } from "@/platform/checksum";
import { fileStore } from "@/platform/files";
import { incomingFiles } from "@/platform/incoming";
import { pickFiles, pickFolder } from "@/platform/picker";
import { shareFile } from "@/platform/share";
import { queryFile } from "@/platform/sqlFile";

jest.mock("expo-crypto", () => ({ randomUUID: () => "an-id" }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
global.requestIdleCallback = (then) => setTimeout(then, 0);
afterEach(() => jest.restoreAllMocks());

const nextFiles = () => new Promise((resolve) => incomingFiles.listen(resolve));

function fileAt(...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync("GRIB");
  return file;
}

/** A folder as Android's storage framework lists it, where no address lies under another. */
function providedFolder(uri, items) {
  return Object.assign(new Directory(uri), { list: () => items });
}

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

test("the system hashes a whole copy of a download, which is then removed", async () => {
  // The in-memory file system makes its digests up.
  const digest = jest.spyOn(File.prototype, "digest").mockImplementation(async function () {
    return createHash("sha256")
      .update(await this.bytes())
      .digest("hex");
  });
  const bytes = new Uint8Array(2 ** 21 + 3).fill(7, -5);
  const stop = new AbortController();
  const checksum = () => checksumOf(memorySource(bytes), "t/whole", stop.signal);
  expect(await checksum()).toBe(createHash("sha256").update(bytes).digest("hex"));
  expect(digest).toHaveBeenCalledWith("SHA-256");
  expect(await fileStore.list("t")).toEqual([]);

  stop.abort();
  await expect(checksum()).rejects.toThrow("Cancelled");
  expect(await fileStore.list("t")).toEqual([]);
});

test("the file that launched the app waits for a listener, and its original stays", async () => {
  const original = new File(Paths.cache, "Biscay gale.grb");
  await original.write("GRIB");
  expect(redirectSystemPath({ path: "fairlead://weather" })).toBe("fairlead://weather");
  expect(redirectSystemPath({ path: original.uri })).toBe("/");

  await new Promise((resolve) => setTimeout(resolve));
  const heard = await nextFiles();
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

test("an attachment whose address is a number comes in under the name that its app shows", async () => {
  const attachment = fileAt("content://org.example.mail/attachments/msf%3A1042");
  // As the library's Kotlin does, for a copy into a folder.
  jest
    .spyOn(File.prototype, "copy")
    .mockImplementationOnce(async (folder) => void fileAt(folder, "US5MA1AB.001"));
  const arriving = nextFiles();
  redirectSystemPath({ path: attachment.uri });

  const [file] = await arriving;
  expect(file).toMatchObject({ name: "US5MA1AB.001", size: 4 });
  await file.placeAt("library/z/given-0");
  expect([(await fileStore.open("library/z/given-0")).size, attachment.exists]).toEqual([4, true]);
});

test("files at the top of a USB stick do not have the volume in their names", async () => {
  const stick = "content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A";
  const at = (path) => `${stick}/document/${encodeURIComponent(`1A2B-3C4D:${path}`)}`;
  const cells = providedFolder(`${at("ENC_ROOT")}/`, [fileAt(at("ENC_ROOT/12:00 run.000"))]);
  const top = providedFolder(`${stick}/`, [fileAt(at("SERIAL.ENC")), cells]);
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(top);

  const names = (await pickFolder()).map(({ name }) => name);
  expect(names).toEqual(["Folder/SERIAL.ENC", "Folder/ENC_ROOT/12:00 run.000"]);
});

test("a folder whose files go by numbers is asked for their names", async () => {
  const tree = "content://com.android.providers.downloads.documents/tree/msd%3A7";
  const folder = providedFolder(tree, [fileAt(`${tree}/document/msf%3A8`)]);
  folder.info = () => ({ files: ["coast.shp"] });
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(folder);
  expect(await pickFolder()).toMatchObject([{ name: "Folder/coast.shp" }]);
});

test("Android's picker is not asked to copy, and the sailor's own file stays", async () => {
  const onAndroid = Platform.OS === "android";
  const picked = fileAt(Paths.cache, "picked.grb");
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "a.grb", size: null, uri: picked.uri }] });
  const [file] = await pickFiles();
  await file.placeAt("library/p/given-0");
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(!onAndroid);
  expect([file.size, picked.exists]).toEqual([0, onAndroid]);
});

test("a shared file's address holds only what Java's URI takes", async () => {
  fileAt(Paths.document, "exports/one");
  await shareFile("exports/one", 'Île [2] a|b^c {"x"} 50%.gpx', "application/gpx+xml");
  expect(shareAsync.mock.lastCall[0]).toMatch(/^file:[\w/%.-]+\.gpx$/);
});

test("a deleted MBTiles file is closed, so its space is freed, and is not made again", async () => {
  const database = { execAsync: jest.fn(), getAllAsync: async () => [1], closeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(database);
  fileAt(Paths.document, "library/m1/0");
  const source = await fileStore.open("library/m1/0");
  expect(await queryFile(source, "SELECT 1", [], 1000)).toEqual([1]);

  await fileStore.remove("library/m");
  expect(database.closeAsync).not.toHaveBeenCalled();
  await fileStore.remove("library/m1");
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
  await expect(queryFile(source, "SELECT 1", [], 1000)).rejects.toThrow("deleted");
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});
