/** The JSON that a command writes to standard output. */
export async function printed(command) {
  const write = jest.spyOn(process.stdout, "write").mockImplementation(() => true);
  try {
    await command();
    return JSON.parse(write.mock.calls.map(([text]) => text).join(""));
  } finally {
    write.mockRestore();
  }
}
