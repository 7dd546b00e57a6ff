/** Notepad adds ".txt" to the name of a file that it saves. */
const INDEX = /\.idx(\.txt)?$/i;

export const isNamedLikeHarmonics = (name: string) =>
  /\.tcd$|(^|\/)harmonics?[^/.]*(\.idx)?(\.txt)?$/i.test(name);

/** Each file is a set, but for an index, which joins the file that it is named after. */
export function harmonicSets<F extends { name: string }>(files: readonly F[]): F[][] {
  const sets = files.filter(({ name }) => !INDEX.test(name)).map((file) => [file]);
  for (const index of files.filter(({ name }) => INDEX.test(name))) {
    const stem = index.name.replace(INDEX, "").toLowerCase();
    const partner = sets.find(([{ name }]) => [stem, `${stem}.txt`].includes(name.toLowerCase()));
    if (partner) partner.push(index);
    else sets.push([index]);
  }
  return sets;
}
